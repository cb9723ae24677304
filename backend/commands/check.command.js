import { AuditsService } from '../services/audits.service.js';
import { SystemService } from '../services/system.service.js';

const shown = (value) => JSON.stringify(value) ?? 'missing';

function print({ company, table, id, figure, stored, expected }) {
  console.log(`${shown(company)}: ${table} ${id}: ${figure} is ${shown(stored)}, but should be ${shown(expected)}`);
}

export async function check(settings) {
  const { companies, figures, mismatches } = await SystemService.using(settings, () => AuditsService.run(print));
  console.log(`Companies: ${companies}. Figures checked: ${figures}. Wrong: ${mismatches}.`);
  if (mismatches) process.exitCode = 1;
}
