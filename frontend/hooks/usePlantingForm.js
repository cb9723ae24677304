import { router } from 'expo-router';
import { weeklyYield } from '../../valueobjects/index.js';
import { useCan } from './useCan';
import { useRecordForm } from './useRecordForm';
import { useFormInput } from './useTypedForm';

/** The props of a `PlantingForm`, which adds a planting or edits the one with `id`. */
export function usePlantingForm(id) {
  const can = useCan();
  const form = useRecordForm('plantings', { id, onRemoved: () => router.dismissTo('/plantings') });
  const input = useFormInput(form);
  const readable = input.plants > 0 && input.stems_per_plant_week > 0;
  return {
    form,
    stage: input.stage,
    forecast: readable ? weeklyYield(input) : null,
    emptyLists: form.isNew ? ['blocks', 'varieties'].filter((list) => form.optionsOf(list).length === 0) : [],
    onAddTo: can('blocks') ? (list) => router.navigate(`/setup/${list}/new`) : undefined,
  };
}
