import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import icon from '../../assets/icon.png';
import { Card } from '../Card';
import { FormProblem, SubmitButton } from '../forms/Form';
import { FormFields } from '../forms/FormFields';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { space, useLayout } from '../theme';
import { LanguageSwitch } from './LanguageSwitch';

/** The frame of the forms that come before a sign-in: the app's name and language, and beside them the form. */
export function Welcome({ title, form, ui, submitTitle, above, children }) {
  const { t } = useTranslation();
  const { wide, phone } = useLayout();
  return (
    <Screen title={title}>
      <SafeAreaView edges={['bottom']} style={[styles.page, wide && styles.wide]}>
        <View style={styles.brand}>
          <Image source={icon} accessibilityLabel="" style={phone ? styles.smallIcon : styles.icon} />
          <Text variant="figure" tone="main">
            Flower Farm
          </Text>
          <Text tone="muted" align="center">
            {t('From bed to invoice, with or without a signal.')}
          </Text>
          <LanguageSwitch />
        </View>
        <View style={styles.form}>
          <Card>
            {above}
            <FormFields form={form} ui={ui} single />
            <FormProblem form={form} ui={ui} />
            <SubmitButton form={form} title={submitTitle} />
          </Card>
          {children}
        </View>
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', gap: space.xl },
  wide: { flexDirection: 'row', justifyContent: 'center', gap: 64, minHeight: 620 },
  brand: { alignItems: 'center', gap: space.sm, maxWidth: 400 },
  icon: { width: 128, height: 128, borderRadius: 28 },
  smallIcon: { width: 64, height: 64, borderRadius: 14 },
  form: { width: '100%', maxWidth: 600, gap: space.md },
});
