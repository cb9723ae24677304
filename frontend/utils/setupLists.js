import { formatNumber } from '../../valueobjects/index.js';
import { dotted } from './words';

/** The plain lists of Set-up, by resource. `subtitle(record, nameOf)` is a row's second line. */
export const SETUP_LISTS = {
  farms: {
    icon: 'home-outline',
    title: 'Farms',
    one: 'Farm',
    add: 'Add farm',
    about: 'Where you grow and grade',
    empty: 'Add the farm where you grow.',
    subtitle: ({ lat, lon }) => (lat === null || lon === null ? '' : `${lat}, ${lon}`),
  },
  blocks: {
    icon: 'grid-outline',
    title: 'Blocks',
    one: 'Block',
    add: 'Add block',
    about: 'The beds and greenhouses of each farm',
    empty: 'Add a block for each bed or greenhouse that you plant.',
    subtitle: ({ farm_id, area_m2 }, nameOf) =>
      dotted(nameOf('farms', farm_id), area_m2 && `${formatNumber(area_m2)} m²`),
  },
  varieties: {
    icon: 'rose-outline',
    title: 'Varieties',
    one: 'Variety',
    add: 'Add variety',
    about: 'The flowers that you grow',
    empty: 'Add the varieties that you grow.',
    subtitle: ({ colour, breeder }) => dotted(colour, breeder),
  },
  grades: {
    icon: 'resize-outline',
    title: 'Grades',
    one: 'Grade',
    add: 'Add grade',
    about: 'Stem lengths, as you sell them',
    empty: 'Add a grade for each stem length that you sell.',
    order: (a, b) => a.min_cm - b.min_cm,
    subtitle: ({ min_cm, max_cm }) => (max_cm === null ? `≥ ${min_cm} cm` : `${min_cm}–${max_cm} cm`),
  },
  'reject-reasons': {
    icon: 'close-circle-outline',
    title: 'Reject reasons',
    one: 'Reject reason',
    add: 'Add reason',
    about: 'Why stems are thrown out at grading',
    empty: 'Add the reasons for which stems are rejected.',
    subtitle: () => '',
  },
};
