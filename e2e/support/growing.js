import { plusDays } from '../../valueobjects/index.js';

async function named(admin, resource, name, more) {
  const known = (await admin.list(resource)).find((record) => record.name === name);
  return known ?? admin.create(resource, { name, ...more });
}

/** 1,000 plants at 0.5 stems a week on 500 m², harvesting for 100 days. Its block and variety are made if new. */
export async function plant(admin, block, variety, more) {
  return admin.create('plantings', {
    block_id: (await named(admin, 'blocks', block, { farm_id: admin.farm.id, area_m2: 500 })).id,
    variety_id: (await named(admin, 'varieties', variety)).id,
    plants: 1000,
    stems_per_plant_week: 0.5,
    planted_on: plusDays(admin.today, -100),
    stage: 'harvesting',
    ...more,
  });
}

/** Counts `graded` stems of 50 cm and `rejects` by reason in a day's first session, which is left open. */
export async function grade(admin, variety_id, { date = admin.today, graded, rejects = {} }) {
  const session = await admin.create('grading-sessions', { farm_id: admin.farm.id, date });
  const row = { session_id: session.id, variety_id };
  if (graded) await admin.create('grade-counts', { ...row, grade_id: admin.grades['50 cm'].id, stems: graded });
  for (const [reason, stems] of Object.entries(rejects)) {
    await admin.create('reject-counts', { ...row, reason_id: admin.reasons[reason].id, stems });
  }
  return session;
}
