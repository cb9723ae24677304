import { PlantingForm } from '../../components/plantings/PlantingForm';
import { usePlantingForm } from '../../hooks/usePlantingForm';

export default function NewPlanting() {
  return <PlantingForm {...usePlantingForm()} />;
}
