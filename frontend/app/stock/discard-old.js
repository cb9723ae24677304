import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../valueobjects/index.js';
import { Button, Card, Empty, FormScreen, Screen, Tag, Text } from '../../components';
import { StemsSheet } from '../../components/stock/StemsSheet';
import { useOldStockDiscard } from '../../hooks/useOldStockDiscard';
import { useSession } from '../../hooks/useSession';
import { ageText, stemsText } from '../../utils/stock';

export default function DiscardOldRoute() {
  const { t } = useTranslation();
  const days = useSession().company.max_age_days;
  const { form, rows, total } = useOldStockDiscard();
  const title = t('Discard old stems');

  if (rows.length === 0) {
    return (
      <Screen title={title} narrow>
        <Empty icon="checkmark-circle" hint={t('No stems are past the {{days}}-day limit.', { days })}>
          <Button title={t('Go to stock')} onPress={() => router.dismissTo('/stock')} />
        </Empty>
      </Screen>
    );
  }
  const sheet = rows.map(({ name, old, on_hand, age, short }) => ({
    title: name,
    subtitle: `${ageText(age)} · ${t('{{old}} old of {{all}} on hand', { old: formatNumber(old), all: formatNumber(on_hand) })}`,
    tags: short > 0 && <Tag tone="red" label={t('Leaves orders short by {{stems}}', { stems: formatNumber(short) })} />,
  }));
  return (
    <FormScreen
      form={form}
      title={title}
      ui={{ lines: { hidden: true } }}
      submitTitle={t('Discard {{stems}}', { stems: stemsText(total) })}
      above={
        <Text tone="muted">
          {t('These stems are past the {{days}}-day limit. Change a number, or type 0 to keep them.', { days })}
        </Text>
      }
    >
      <Card title={t('Stems to discard')} flush>
        <StemsSheet form={form} rows={sheet} />
      </Card>
    </FormScreen>
  );
}
