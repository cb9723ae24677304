import { monthEnd, monthStart, PAYROLL_CATEGORY } from '../../valueobjects/index.js';
import { numbered } from './growing.js';

const WORKING_DAYS = 26;
const DAILY_WAGE = 650;
/** Shillings for each stem cut, paid weekly. */
const RUNNING_COSTS = { Freight: 9, Electricity: 1.6, Royalties: 1.1, Repairs: 0.7, Water: 0.4 };
const INPUTS_PER_STEM = 1.4;

export function setUpBooks(farm) {
  const { diary, chance, size } = farm;
  farm.employees = Array.from({ length: size.employees }, (_, index) =>
    diary.create('employees', {
      name: numbered('Sample worker', index),
      id_no: `SAMPLE-${1001 + index}`,
      ...(index % 8 === 7
        ? { rate_type: 'monthly', rate: 1000 * chance.whole(28, 55) }
        : { rate_type: 'daily', rate: DAILY_WAGE + 25 * chance.whole(0, 4) }),
    }),
  );
  setBudgets(farm);
}

function setBudgets({ diary, size }) {
  const perStem = Object.entries({ ...RUNNING_COSTS, Inputs: INPUTS_PER_STEM });
  const amounts = [
    ...perStem.map(([category, cost]) => [category, cost * size.stemsPerDay * 31]),
    [PAYROLL_CATEGORY, size.employees * WORKING_DAYS * DAILY_WAGE * 1.15],
  ];
  for (const [category, amount] of amounts) {
    diary.create('budgets', { category, month: diary.day, amount: Math.ceil(amount / 1000) * 1000 });
  }
}

const draftPayRun = ({ id, diary, chance, employees }) =>
  diary.create('pay-runs', {
    farm_id: id,
    period_start: monthStart(diary.day),
    period_end: monthEnd(diary.day),
    working_days: WORKING_DAYS,
    lines: employees.map(({ id: employee_id }) => ({
      employee_id,
      days: WORKING_DAYS - chance.pick([0, 0, 0, 1, 2]),
      deductions: chance.pick([1080, 1080, 1580]),
    })),
  });

export function keepBooks(farm) {
  const { diary, chance, size } = farm;
  diary.setTime('17:00');
  Object.entries(RUNNING_COSTS).forEach(([category, cost], index) => {
    if (diary.ago % 7 !== index) return;
    const amount = Math.round(cost * size.stemsPerDay * 7 * chance.between(0.85, 1.15));
    diary.create('expenses', { farm_id: farm.id, category, amount });
  });
  if (diary.ago === 0) draftPayRun(farm);
  else if (diary.day === monthEnd(diary.day)) {
    const run = draftPayRun(farm);
    diary.act('pay-runs', run, 'approve');
    diary.after(1, () => {
      diary.act('pay-runs', run, 'pay');
      setBudgets(farm);
    });
  }
}
