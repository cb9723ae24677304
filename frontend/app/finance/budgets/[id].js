import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RESOURCES } from '../../../../valueobjects/index.js';
import { FormScreen, SuggestingInput } from '../../../components';
import { useCategories } from '../../../hooks/useFinance';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSession } from '../../../hooks/useSession';
import { cleanValue } from '../../../utils/formValues';

export default function BudgetScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const month = cleanValue(RESOURCES.budgets.fields.month, params.month);
  const form = useRecordForm('budgets', { id: params.id, initial: month && { month } });
  const ui = {
    category: { control: SuggestingInput, suggestions: useCategories(), full: true },
    amount: { suffix: useSession().company.currency },
  };
  return <FormScreen form={form} title={form.isNew ? t('Add budget') : t('Budget')} ui={ui} />;
}
