import { useTranslation } from 'react-i18next';
import { useBedIntervals } from './useBedIntervals';
import { useRecordForm } from './useRecordForm';
import { useFormInput } from './useTypedForm';

/** The props of a `HarvestDialog` that corrects the harvest `id`, or with `new` adds one to `planting`. */
export function useHarvestForm({ id, planting, onClose }) {
  const { t } = useTranslation();
  const { intervalsOf } = useBedIntervals();
  const form = useRecordForm('harvests', {
    id,
    only: ['stems', 'date', 'planting_id'],
    initial: id === 'new' ? { planting_id: planting.id } : undefined,
    onSaved: onClose,
    onRemoved: onClose,
  });
  const { planting_id, date } = useFormInput(form);
  const chosen = planting ?? form.find('plantings', planting_id);
  return {
    form,
    onClose,
    canMove: !planting && Boolean(chosen),
    barredUntil: chosen && date ? intervalsOf(chosen.block_id, date).noHarvestUntil : null,
    onDelete: form.remove && (() => form.remove({ title: t('Delete this harvest?') })),
  };
}
