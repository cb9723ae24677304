import { useTranslation } from 'react-i18next';
import { doseText, quantityText } from '../../utils/quantities';
import { Table } from '../Table';

/** An application's lines, each with its `item`: beside the stock until they are `recorded`, then with their intervals. */
export function ProductsTable({ lines, recorded }) {
  const { t } = useTranslation();
  const inUnit = (qty, { item }) => quantityText(qty, item);
  const intervals = [
    { key: 'rei_hours', title: t('Re-entry interval (hours)'), numeric: true, width: 130 },
    { key: 'phi_days', title: t('Pre-harvest interval (days)'), numeric: true, width: 130 },
  ];
  const stock = {
    key: 'stock',
    title: t('In store'),
    numeric: true,
    format: inUnit,
    tone: (line) => (line.qty_used > line.stock ? 'red' : undefined),
  };
  const columns = [
    { key: 'name', title: t('Product'), width: 120 },
    { key: 'qty_used', title: t('Quantity'), numeric: true, format: inUnit },
    ...(recorded ? [] : [stock]),
    { key: 'dose_per_l', title: t('Dose'), numeric: true, format: (dose, { item }) => doseText(dose, item) },
    ...(recorded ? intervals : []),
  ];
  const rows = lines.map((line) => ({ ...line, name: line.item?.name, stock: line.item?.stock }));
  return <Table columns={columns} rows={rows} />;
}
