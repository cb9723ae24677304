import { STAGES } from '../../valueobjects/index.js';
import { useRecordForm } from './useRecordForm';
import { useSession } from './useSession';
import { useFormInput } from './useTypedForm';

/** The stages that a role may move a planting to: the later ones, or for an admin's correction any. */
export const stagesOpenTo = (role, { stage }) => (role === 'admin' ? STAGES : STAGES.slice(STAGES.indexOf(stage) + 1));

/** The props of a `StageDialog`. It starts on the next stage. */
export function useStageForm({ planting, onClose }) {
  const { role } = useSession();
  const current = STAGES.indexOf(planting.stage);
  const form = useRecordForm('plantings', {
    id: planting.id,
    action: 'stage',
    initial: { stage: STAGES[current + 1] ?? planting.stage },
    onSaved: onClose,
  });
  const { stage, date } = useFormInput(form);
  return {
    form,
    onClose,
    stages: stagesOpenTo(role, planting),
    uproots: stage === 'uprooted',
    corrects: role === 'admin' && (STAGES.indexOf(stage) <= current || date < planting.stage_changed_on),
  };
}
