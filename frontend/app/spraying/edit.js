import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { canBeApplied, quantityUsed } from '../../../valueobjects/index.js';
import { FormScreen, Text } from '../../components';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useFormInput } from '../../hooks/useTypedForm';
import { editorExits } from '../../utils/editorExits';
import { quantityText } from '../../utils/quantities';

function Needed({ form, line }) {
  const { t } = useTranslation();
  const { water_l } = useFormInput(form);
  const item = form.find('items', line.item_id);
  if (!item || !line.dose_per_l || !water_l) return null;
  const needed = quantityUsed(line.dose_per_l, water_l);
  return (
    <Text variant="strong" tone={needed > item.stock ? 'red' : 'main'}>
      {t('Needs {{needed}}. In store: {{stock}}.', {
        needed: quantityText(needed, item),
        stock: quantityText(item.stock, item),
      })}
    </Text>
  );
}

export default function ScheduleApplication() {
  const { t } = useTranslation();
  const { id, planned_on } = useLocalSearchParams();
  const initial = id ? undefined : { type: 'spray', planned_on };
  const form = useRecordForm('applications', { id, initial, ...editorExits('/spraying') });
  const ui = {
    block_ids: { empty: t('There are no blocks yet. The farm admin adds them under Set-up.') },
    lines: { label: t('Products'), addTitle: t('Add product'), extra: (line) => <Needed form={form} line={line} /> },
    'lines.dose_per_l': { width: 150 },
    'lines.item_id': {
      label: t('Product'),
      filter: canBeApplied,
      empty: t('No item is kept in L or kg yet. The storekeeper adds them under Stores.'),
    },
  };
  return <FormScreen form={form} ui={ui} title={form.isNew ? t('Schedule application') : t('Edit application')} />;
}
