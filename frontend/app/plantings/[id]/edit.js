import { useLocalSearchParams } from 'expo-router';
import { PlantingForm } from '../../../components/plantings/PlantingForm';
import { usePlantingForm } from '../../../hooks/usePlantingForm';

export default function EditPlanting() {
  return <PlantingForm {...usePlantingForm(useLocalSearchParams().id)} />;
}
