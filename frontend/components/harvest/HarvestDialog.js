import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../valueobjects/index.js';
import { AlertStrip } from '../AlertStrip';
import { Button } from '../Button';
import { FormDialog } from '../forms/Form';

/** Adds, corrects or deletes one harvest. Its props come from `useHarvestForm`. */
export function HarvestDialog({ form, canMove, barredUntil, onDelete, onClose }) {
  const { t } = useTranslation();
  return (
    <FormDialog
      form={form}
      title={form.isNew ? t('Add harvest') : t('Correct harvest')}
      ui={{ planting_id: { hidden: !canMove }, stems: { input: { autoFocus: form.isNew } } }}
      onClose={onClose}
    >
      {barredUntil && (
        <AlertStrip
          tone="amber"
          text={t('This block is inside a pre-harvest interval through {{day}}.', { day: formatDay(barredUntil) })}
        />
      )}
      {onDelete && <Button kind="danger" icon="trash-outline" title={t('Delete')} onPress={onDelete} />}
    </FormDialog>
  );
}
