import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Details,
  Figure,
  FormDialog,
  Grid,
  NoRecordScreen,
  PendingMark,
  Screen,
  Split,
  StatusTag,
  Text,
} from '../../components';
import { Movements } from '../../components/stores/Movements';
import { useCan } from '../../hooks/useCan';
import { useAdjustForm, useAwaitedPurchases, useIssueForm, useItem } from '../../hooks/useItem';
import { useSession } from '../../hooks/useSession';
import { quantityText, signedQuantityText } from '../../utils/quantities';
import { labelFor, wordFor } from '../../utils/words';

function IssueDialog({ item, onClose }) {
  const { t } = useTranslation();
  const form = useIssueForm(item, onClose);
  const hint = t('In store: {{stock}}.', { stock: quantityText(item.stock, item) });
  const ui = { qty: { suffix: item.unit, hint }, reason: { label: t('For whom or what') } };
  return (
    <FormDialog {...{ form, ui, onClose }} title={t('Issue {{name}}', { name: item.name })} submitTitle={t('Issue')} />
  );
}

function AdjustDialog({ item, opening, onClose }) {
  const { t } = useTranslation();
  const { form, change } = useAdjustForm(item, { opening, onSaved: onClose });
  const hint = t('In store: {{stock}}.', { stock: quantityText(item.stock, item) });
  const ui = { qty: { label: t('Counted quantity'), suffix: item.unit, hint } };
  return (
    <FormDialog {...{ form, ui, onClose }} title={t('Adjust {{name}}', { name: item.name })} submitTitle={t('Adjust')}>
      {change !== 0 && (
        <Text variant="strong" tone="main">
          {t('The stock changes by {{change}}.', { change: signedQuantityText(change, item) })}
        </Text>
      )}
    </FormDialog>
  );
}

function Facts({ item, onOrder }) {
  const { t } = useTranslation();
  const inUnit = (qty) => (qty === null ? null : quantityText(qty, item));
  const facts = {
    category: t(wordFor(item.category)),
    reorder_point: inUnit(item.reorder_point),
    active_ingredient: item.active_ingredient,
    rei_hours: item.rei_hours,
    phi_days: item.phi_days,
    max_per_season: inUnit(item.max_per_season),
  };
  const rows = Object.entries(facts).map(([name, value]) => [t(labelFor(name)), value]);
  return (
    <>
      <Grid>
        <Figure
          label={t('In store')}
          value={inUnit(item.stock)}
          tone={item.low ? 'red' : 'main'}
          note={item.low && t('Low stock')}
        />
        <Figure label={t('On order')} value={inUnit(onOrder)} />
      </Grid>
      {item.archived && <StatusTag status="archived" />}
      {item.pending && <PendingMark />}
      <Card>
        <Details rows={rows} />
      </Card>
    </>
  );
}

export default function Item() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { item, loading, moves } = useItem(id);
  const { purchases, onOrder } = useAwaitedPurchases(id);
  const { company } = useSession();
  const keeps = useCan()('stock-moves');
  const [dialog, setDialog] = useState(null);
  if (!item) return <NoRecordScreen title={t('Item')} loading={loading} />;

  const close = () => setDialog(null);
  const receive = () =>
    router.navigate(
      purchases.length === 1 ? `/stores/purchases/${purchases[0].id}` : `/stores/purchases?item_id=${id}`,
    );
  const actions = (
    <Grid min={100}>
      <Button title={t('Receive')} onPress={receive} />
      <Button title={t('Issue')} onPress={() => setDialog('issue')} />
      <Button title={t('Adjust')} onPress={() => setDialog('adjust')} />
    </Grid>
  );
  return (
    <Screen title={item.name} actions={keeps && actions}>
      <Split weights={[2, 3]}>
        <Column>
          <Facts item={item} onOrder={onOrder} />
          {keeps && (
            <Button
              kind="secondary"
              icon="create-outline"
              title={t('Edit')}
              onPress={() => router.navigate(`/stores/edit?id=${id}`)}
            />
          )}
        </Column>
        <Movements item={item} moves={moves} timeZone={company.time_zone} onOpen={router.navigate} />
      </Split>
      {dialog === 'issue' && <IssueDialog item={item} onClose={close} />}
      {dialog === 'adjust' && (
        <AdjustDialog item={item} opening={!item.stock && moves.records.length === 0} onClose={close} />
      )}
    </Screen>
  );
}
