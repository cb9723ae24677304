import * as c from './storage/columns.js';
import { resourceTable } from './storage/table.js';

export const tables = [
  resourceTable('plantings', {
    block_id: c.uuid(),
    variety_id: c.uuid(),
    plants: c.whole(),
    planted_on: c.day(),
    stems_per_plant_week: c.decimal(3),
    stage: c.text(20),
    stage_changed_on: c.day(),
    stages: c.json(),
    uprooted_at: c.instant(),
  }),
  resourceTable('harvests', { planting_id: c.uuid(), date: c.day(), stems: c.whole() }),
];
