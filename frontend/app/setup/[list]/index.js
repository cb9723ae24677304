import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { List, Screen } from '../../../components';
import { useNames } from '../../../hooks/useNames';
import { useRecordList } from '../../../hooks/useRecordList';
import { SETUP_LISTS } from '../../../utils/setupLists';

function SetupList({ list }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const { icon, title, add, empty, order, subtitle } = SETUP_LISTS[list];
  const records = useRecordList(list, `/setup/${list}`, order);
  const row = (record) => ({ title: record.name ?? record.label, subtitle: subtitle(record, nameOf) });
  return (
    <Screen title={t(title)} scroll={false} narrow>
      <List {...records} row={row} icon={icon} empty={t(empty)} addTitle={t(add)} />
    </Screen>
  );
}

export default function SetupListRoute() {
  const { list } = useLocalSearchParams();
  return Object.hasOwn(SETUP_LISTS, list) ? <SetupList list={list} /> : <Redirect href="/setup" />;
}
