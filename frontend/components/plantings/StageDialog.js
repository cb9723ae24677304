import { useTranslation } from 'react-i18next';
import { wordFor } from '../../utils/words';
import { AlertStrip } from '../AlertStrip';
import { FormDialog } from '../forms/Form';

/** Its props come from `useStageForm`. */
export function StageDialog({ form, stages, uproots, corrects, onClose }) {
  const { t } = useTranslation();
  const options = stages.map((value) => ({ value, label: t(wordFor(value)) }));
  return (
    <FormDialog
      form={form}
      title={t('Change stage')}
      ui={{ stage: { options, chips: true, full: true }, date: { label: t('From') } }}
      submitKind={uproots ? 'red' : 'green'}
      submitTitle={uproots && !corrects ? t('Uproot') : undefined}
      width={680}
      onClose={onClose}
    >
      {uproots && <AlertStrip tone="amber" text={t('An uprooted planting takes no more harvests.')} />}
      {corrects && (
        <AlertStrip tone="main" text={t('This corrects the record: it replaces the stages from this date on.')} />
      )}
    </FormDialog>
  );
}
