import { useTranslation } from 'react-i18next';
import { formatNumber, STAGES } from '../../../valueobjects/index.js';
import { wordFor } from '../../utils/words';
import { AlertStrip } from '../AlertStrip';
import { FormScreen } from '../forms/Form';

const LACKS = {
  blocks: 'There are no blocks yet. An admin adds them under Set-up.',
  varieties: 'There are no varieties yet. An admin adds them under Set-up.',
};

/** Its props come from `usePlantingForm`. */
export function PlantingForm({ form, stage, forecast, emptyLists, onAddTo }) {
  const { t } = useTranslation();
  const growing = STAGES.filter((one) => one !== 'uprooted').map((value) => ({ value, label: t(wordFor(value)) }));
  const ui = {
    block_id: { empty: t(LACKS.blocks) },
    variety_id: { empty: t(LACKS.varieties) },
    stems_per_plant_week: {
      hint:
        forecast === null
          ? t('What you expect, such as 0.5.')
          : t('{{stems}} stems/week from budding on.', { stems: formatNumber(forecast) }),
    },
    stage: { options: growing, chips: true, full: true, onChange: () => form.set('stage_changed_on', '') },
    stage_changed_on: {
      label: t('In this stage since'),
      hint: t('Left empty, it is the planting date.'),
      hidden: stage === 'planted',
    },
  };
  const above = emptyLists.map((list) => (
    <AlertStrip key={list} tone="amber" text={t(LACKS[list])} onPress={onAddTo && (() => onAddTo(list))} />
  ));
  return (
    <FormScreen form={form} title={form.isNew ? t('Add planting') : t('Edit planting')} ui={ui} above={above} many />
  );
}
