import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components';
import { useRecordForm } from '../../hooks/useRecordForm';
import { editorExits } from '../../utils/editorExits';

export default function ItemForm() {
  const { t } = useTranslation();
  const form = useRecordForm('items', { id: useLocalSearchParams().id, ...editorExits('/stores') });
  const ui = {
    unit: { hint: t('L or kg for anything that is sprayed or fed. Otherwise as you count it, such as boxes.') },
    category: { chips: true, full: true },
    reorder_point: { hint: t('The item is low at or below this.') },
    max_per_season: { hint: t('The most for one block in a calendar year, in the unit of the item.') },
  };
  return <FormScreen form={form} ui={ui} title={form.isNew ? t('Add item') : t('Edit item')} />;
}
