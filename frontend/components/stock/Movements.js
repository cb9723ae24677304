import { useTranslation } from 'react-i18next';
import { AlertStrip, Button, Card, Empty, ListRow, Loading, space } from '..';
import { formatDay, formatNumber } from '../../../valueobjects/index.js';
import { failureText } from '../../utils/feedback';

/** What adds up to the stems on hand. `movements` is from `useStockMovements`; `onOpen` takes a path. */
export function Movements({ movements: { rows, loading, offline, error, more, loadMore }, pending, nameOf, onOpen }) {
  const { t } = useTranslation();

  function describe({ kind, ref_id, farm_id, batch, customer_id, reason }) {
    if (kind === 'graded') {
      const source = `${nameOf('farms', farm_id)} · ${t('Batch')} ${batch}`;
      return { title: t('Graded'), source, path: `/grading/${ref_id}` };
    }
    if (kind === 'shipped')
      return { title: t('Shipped'), source: nameOf('customers', customer_id), path: `/orders/${ref_id}` };
    return { title: kind === 'discard' ? t('Discarded') : t('Correction'), source: reason };
  }

  function body() {
    if (offline) return <Empty icon="cloud-offline-outline" hint={t('The movements need a connection.')} />;
    if (loading) return <Loading />;
    if (error) return <Empty icon="alert-circle-outline" hint={failureText(error)} />;
    if (rows.length === 0) return <Empty hint={t('Nothing has come in or gone out yet.')} />;
    return rows.map((movement) => {
      const { title, source, path } = describe(movement);
      return (
        <ListRow
          key={movement.ref_id}
          title={title}
          subtitle={`${formatDay(movement.date)} · ${source}`}
          value={`${movement.stems > 0 ? '+' : '−'}${formatNumber(Math.abs(movement.stems))}`}
          onPress={path && (() => onOpen(path))}
        />
      );
    });
  }

  return (
    <Card title={t('Movements')} flush>
      {pending && !offline && (
        <AlertStrip tone="amber" text={t('Pending entries are not listed yet.')} style={{ margin: space.sm }} />
      )}
      {body()}
      {more && <Button kind="quiet" title={t('Show older')} onPress={loadMore} />}
    </Card>
  );
}
