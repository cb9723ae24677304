import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatInstant, formatNumber, newestObservationFirst } from '../../../valueobjects/index.js';
import { List, Row, Screen, space, Tag } from '../../components';
import { SeverityTag } from '../../components/scouting/Severity';
import { IntervalTags } from '../../components/spraying/IntervalTags';
import { useBedIntervals } from '../../hooks/useBedIntervals';
import { useCan } from '../../hooks/useCan';
import { useHistory } from '../../hooks/useHistory';
import { useNames } from '../../hooks/useNames';
import { dotted } from '../../utils/words';

export default function BedObservations() {
  const { t } = useTranslation();
  const { block_id } = useLocalSearchParams();
  const history = useHistory('scout-observations', { block_id });
  const intervals = useBedIntervals().intervalsOf(block_id);
  const { nameOf } = useNames();
  const can = useCan();

  const row = ({ pest, severity, count, note, observed_at, alert_open, photo_path, pending_photo }) => ({
    title: pest,
    subtitle: dotted(
      formatInstant(observed_at, intervals.timeZone),
      count !== null && t('Count {{number}}', { number: formatNumber(count) }),
      note,
    ),
    tags: (
      <>
        <SeverityTag severity={severity} />
        {alert_open && <Tag tone="red" icon="alert-circle" label={t('Open alert')} />}
        {(photo_path || pending_photo) && <Tag icon="camera-outline" label={t('Photo')} />}
      </>
    ),
  });
  return (
    <Screen title={nameOf('blocks', block_id)} scroll={false} narrow>
      <Row gap={space.sm}>
        <IntervalTags {...intervals} />
      </Row>
      <List
        {...history}
        records={[...history.records].sort(newestObservationFirst)}
        row={row}
        icon="bug-outline"
        empty={t('Nobody has scouted this block yet.')}
        onOpen={({ id }) => router.navigate(`/scouting/${id}`)}
        addTitle={t('Add observation')}
        onAdd={can('scout-observations') && (() => router.navigate(`/scouting/new?block_id=${block_id}`))}
      />
    </Screen>
  );
}
