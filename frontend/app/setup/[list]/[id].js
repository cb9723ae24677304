import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { SETUP_LISTS } from '../../../utils/setupLists';

function SetupForm({ list, id }) {
  const { t } = useTranslation();
  const form = useRecordForm(list, { id });
  const { add, one } = SETUP_LISTS[list];
  const ui = {
    name: { full: true },
    label: { label: t('Name'), full: true },
    farm_id: { full: true },
    max_cm: { hint: t('Leave it empty for the longest grade.') },
    lat: { hint: t('South of the equator it is negative, such as -0.72.') },
  };
  return <FormScreen form={form} title={t(form.isNew ? add : one)} ui={ui} many />;
}

export default function SetupFormRoute() {
  const { list, id } = useLocalSearchParams();
  return Object.hasOwn(SETUP_LISTS, list) ? <SetupForm list={list} id={id} /> : <Redirect href="/setup" />;
}
