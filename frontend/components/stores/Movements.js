import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../../valueobjects/index.js';
import { signedQuantityText } from '../../utils/quantities';
import { dotted } from '../../utils/words';
import { Button } from '../Button';
import { Card } from '../Card';
import { Empty, Loading } from '../Empty';
import { ListRow } from '../ListRow';

const KINDS = {
  receive: { word: 'Received', icon: 'download-outline', page: '/stores/purchases' },
  issue: { word: 'Issued', icon: 'exit-outline' },
  adjust: { word: 'Adjusted', icon: 'swap-vertical' },
  application: { word: 'Applied', icon: 'water-outline', page: '/spraying' },
};

/** An item's stock moves, as `useHistory` gives them. `onOpen(path)` leads to the order or application behind one. */
export function Movements({ item, moves: { records, loading, more, offline, loadMore }, timeZone, onOpen }) {
  const { t } = useTranslation();
  const none = offline
    ? t('Older ones need a connection.')
    : t('No movements yet. Use Adjust to enter the opening stock.');
  return (
    <Card title={t('Movements')} flush>
      {records.map(({ id, kind, qty, reason, at, ref_id, pending }) => (
        <ListRow
          key={id}
          icon={KINDS[kind].icon}
          title={t(KINDS[kind].word)}
          subtitle={dotted(formatInstant(at, timeZone), reason)}
          value={signedQuantityText(qty, item)}
          pending={pending}
          onPress={ref_id ? () => onOpen(`${KINDS[kind].page}/${ref_id}`) : undefined}
        />
      ))}
      {loading && <Loading />}
      {!loading && (offline || records.length === 0) && <Empty icon="swap-vertical" hint={none} />}
      {!loading && !offline && more && <Button kind="quiet" title={t('Show older')} onPress={loadMore} />}
    </Card>
  );
}
