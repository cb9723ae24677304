import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../valueobjects/index.js';
import { failureText } from '../utils/feedback';
import { cellName } from '../utils/stock';
import { AlertStrip } from './AlertStrip';
import { Text } from './Text';

/** Why a write was refused, with each shortfall by name. `nameOf` is from `useNames`; children offer a way out. */
export function RefusalStrip({ refusal, nameOf, children }) {
  const { t } = useTranslation();
  if (!refusal) return null;
  return (
    <AlertStrip text={failureText(refusal)}>
      {refusal.shortfalls?.map(({ item_id, variety_id, grade_id, requested, available, short }) => (
        <Text key={item_id ?? variety_id + grade_id} tone="red">
          {t('{{name}}: {{requested}} needed, {{available}} available, short by {{short}}', {
            name: item_id ? nameOf('items', item_id) : cellName({ variety_id, grade_id }, nameOf),
            requested: formatNumber(requested),
            available: formatNumber(available),
            short: formatNumber(short),
          })}
        </Text>
      ))}
      {children}
    </AlertStrip>
  );
}
