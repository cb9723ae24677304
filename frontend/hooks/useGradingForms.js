import { fields, RESOURCES } from '../../valueobjects/index.js';
import { resourceOfRow } from './useGradingActions';
import { useRecordForm } from './useRecordForm';
import { useTypedForm } from './useTypedForm';

const CORRECTABLE = {
  'grade-counts': ['variety_id', 'grade_id', 'stems', 'colour_ok'],
  'reject-counts': ['variety_id', 'reason_id', 'stems'],
};

/** Corrects or deletes a row. With `toReject` it asks only for the reason that an off-colour count is rejected for. */
export function useEntryForm({ row, toReject, rowActions, onClose }) {
  const resource = resourceOfRow(row);
  const correction = { id: row.id, only: CORRECTABLE[resource] };
  const rejection = { only: ['reason_id'], send: ({ reason_id }) => rowActions.turnIntoReject(row, reason_id) };
  return useRecordForm(toReject ? 'reject-counts' : resource, {
    ...(toReject ? rejection : correction),
    onSaved: onClose,
    onRemoved: onClose,
  });
}

const { min, max } = RESOURCES['grade-counts'].fields.bunch_size;

export const useBunchSizeForm = ({ bunchSize, setBunchSize }, onClose) =>
  useTypedForm({
    fields: { bunch_size: fields.whole(min, max) },
    initial: { bunch_size: bunchSize },
    send: async ({ bunch_size }) => setBunchSize(bunch_size),
    onSaved: onClose,
  });
