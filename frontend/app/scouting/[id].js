import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../../valueobjects/index.js';
import { AlertStrip, Button, FormScreen, PendingMark, SuggestingInput } from '../../components';
import { PhotoInput } from '../../components/scouting/PhotoInput';
import { SeverityChips } from '../../components/scouting/Severity';
import { usePhoto } from '../../hooks/usePhoto';
import { useObservationForm, useRecentPests, useResolveAlert } from '../../hooks/useScouting';

function Standing({ observation, timeZone }) {
  const { t } = useTranslation();
  const resolve = useResolveAlert();
  const { pending, alert_open, resolved_at } = observation;
  return (
    <>
      {pending && <PendingMark />}
      {alert_open && (
        <AlertStrip text={t('This alert is open until it is resolved, or this pest is seen here below severity 3.')}>
          {resolve && <Button kind="secondary" title={t('Resolve')} onPress={() => resolve(observation)} />}
        </AlertStrip>
      )}
      {resolved_at && (
        <AlertStrip tone="green" text={t('Resolved {{when}}', { when: formatInstant(resolved_at, timeZone) })} />
      )}
    </>
  );
}

export default function Observation() {
  const { t } = useTranslation();
  const { id, block_id } = useLocalSearchParams();
  const form = useObservationForm(id, block_id);
  const ui = {
    block_id: { full: true, empty: t('There are no blocks yet. The farm admin adds them under Set-up.') },
    pest: { label: t('Pest or disease'), control: SuggestingInput, suggestions: useRecentPests(), full: true },
    severity: { control: SeverityChips, full: true },
    photo: { label: t('Photo'), control: PhotoInput, saved: usePhoto(form.record) },
  };
  return (
    <FormScreen
      form={form}
      ui={ui}
      title={form.isNew ? t('Add observation') : t('Observation')}
      above={form.record && <Standing observation={form.record} timeZone={form.timeZone} />}
    />
  );
}
