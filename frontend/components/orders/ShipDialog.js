import { useTranslation } from 'react-i18next';
import { Card, Details, FormDialog, Tag, Text } from '..';
import { formatMoney, formatNumber } from '../../../valueobjects/index.js';
import { StemsSheet } from '../stock/StemsSheet';

/** `shipment` is from `useShipment`. */
export function ShipDialog({ shipment: { form, lines, stems, total }, currency, onClose }) {
  const { t } = useTranslation();
  const rows = lines.map((line) => ({
    title: line.name,
    subtitle: t('Ordered: {{stems}}', { stems: formatNumber(line.ordered) }),
    tags: line.stems === 0 && <Tag tone="muted" label={t('Not shipped')} />,
  }));
  return (
    <FormDialog
      form={form}
      width={680}
      title={t('Ship order')}
      submitTitle={t('Ship')}
      ui={{ lines: { hidden: true }, awb: { hint: t('It can be added later.') } }}
      onClose={onClose}
    >
      <Text tone="muted">{t('Enter the stems that really left. The invoice will be for these.')}</Text>
      <Card flush>
        <StemsSheet form={form} rows={rows} />
      </Card>
      <Details
        rows={[
          [t('Stems leaving'), stems],
          [t('Total'), formatMoney(total, currency)],
        ]}
      />
    </FormDialog>
  );
}
