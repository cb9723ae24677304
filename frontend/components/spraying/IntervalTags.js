import { useTranslation } from 'react-i18next';
import { formatDay, formatInstant } from '../../../valueobjects/index.js';
import { Tag } from '../Tag';

/** A block's "no entry", "no harvest" and "spray due", from `useBedIntervals`. The parent lays them out. */
export function IntervalTags({ noEntryUntil, noHarvestUntil, sprayDue, today, timeZone }) {
  const { t } = useTranslation();
  return (
    <>
      {noEntryUntil && (
        <Tag
          tone="red"
          icon="hand-left"
          label={t('No entry until {{when}}', { when: formatInstant(noEntryUntil, timeZone) })}
        />
      )}
      {noHarvestUntil && (
        <Tag tone="red" icon="cut" label={t('No harvest through {{day}}', { day: formatDay(noHarvestUntil) })} />
      )}
      {sprayDue && (
        <Tag
          tone={sprayDue > today ? 'muted' : 'amber'}
          icon="water"
          label={t('Spray due {{day}}', { day: formatDay(sprayDue) })}
        />
      )}
    </>
  );
}
