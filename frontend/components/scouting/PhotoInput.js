import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { choosePhoto, takePhoto } from '../../utils/camera';
import { AlertStrip } from '../AlertStrip';
import { Button } from '../Button';
import { Loading } from '../Empty';
import { Column, Grid } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { colors, radius, space } from '../theme';

function SavedState({ uri, pending, loading, offline }) {
  const { t } = useTranslation();
  if (pending) return <Tag tone="amber" icon="time-outline" label={t('Photo pending')} />;
  if (loading) return <Loading />;
  if (uri) return null;
  return <Text tone="muted">{offline ? t('The photo needs a connection.') : t('No photo.')}</Text>;
}

/** A form control. Its value is the URI of a new photo; `look.saved` is the one from `usePhoto`. */
export function PhotoInput({ label, value, onChange, disabled, look }) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState(null);
  const uri = value || look.saved.uri;

  const pickWith = (pick) => async () => {
    const picked = await pick();
    setProblem(picked.problem);
    if (picked.uri) onChange(picked.uri);
  };
  return (
    <Column gap={space.sm}>
      {uri ? <Image source={{ uri }} accessibilityLabel={label} contentFit="contain" style={styles.photo} /> : null}
      {value ? null : <SavedState {...look.saved} />}
      {problem && <AlertStrip tone="amber" text={t(problem)} />}
      {!disabled && (
        <Grid>
          <Button kind="secondary" icon="camera-outline" title={t('Take photo')} onPress={pickWith(takePhoto)} />
          <Button kind="secondary" icon="image-outline" title={t('Choose photo')} onPress={pickWith(choosePhoto)} />
          {value ? <Button kind="danger" icon="close" title={t('Remove photo')} onPress={() => onChange('')} /> : null}
        </Grid>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { height: 260, borderRadius: radius, backgroundColor: colors.mutedSoft } });
