import { pestKey } from '../../valueobjects/index.js';
import * as c from './storage/columns.js';
import { resourceTable, Table } from './storage/table.js';

export const tables = [
  resourceTable('scout-observations', {
    block_id: c.uuid(),
    pest: c.text(),
    severity: c.whole(),
    count: c.whole(),
    note: c.text(2000),
    observed_at: c.instant(),
    date: c.day(),
    user_id: c.uuid(),
    photo_path: c.text(),
    resolved_at: c.instant(),
    alert_open: c.flag(),
    latest: c.flag(),
    pest_key: c.derived(c.text(255), pestKey),
  }),
  // The id is the observation's.
  new Table('photos', { media_type: c.text(30), content: c.bytes() }),
  resourceTable('applications', {
    type: c.text(20),
    block_ids: c.json(),
    planned_on: c.day(),
    water_l: c.quantity(),
    lines: c.json(),
    status: c.text(20),
    date: c.day(),
    applied_at: c.instant(),
    operator: c.text(),
    weather: c.json(),
    no_entry_until: c.instant(),
    no_harvest_until: c.day(),
  }),
  resourceTable('weather-readings', {
    farm_id: c.uuid(),
    wind_ms: c.decimal(3),
    rain: c.flag(),
    at: c.instant(),
    date: c.day(),
  }),
];
