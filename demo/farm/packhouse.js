import { DEFAULT_BUNCH_SIZE, gradedStockId, sessionId } from '../../valueobjects/index.js';

/** How often each starter grade comes up, shortest first. */
const GRADE_WEIGHTS = [1, 4, 7, 5, 2, 1];
const OLD_STOCK_DAYS = 6;

export const wholeBunches = (stems) => Math.floor(stems / DEFAULT_BUNCH_SIZE) * DEFAULT_BUNCH_SIZE;

/** Botrytis climbs over the last three weeks while thrips damage falls, so the trend has something to show. */
function reasonWeights({ diary, reasons }) {
  const damp = Math.max(0, 1 - diary.ago / 21);
  const common = {
    Botrytis: 5 + 14 * damp,
    'Thrips damage': 10 - 7 * damp,
    'Bent neck': 6,
    'Too open': 5,
    'Short stem': 4,
  };
  return { weights: reasons.map(({ label }) => common[label] ?? 0.4), rate: 0.045 + 0.025 * damp };
}

/** One variety and grade that is graded once and that nobody orders, so it grows old in the cold room. */
export const forgottenCell = ({ varieties, grades }) => ({ variety_id: varieties[0].id, grade_id: grades[0].id });

/** Grades half of the day's cut. Today's second batch is still under way. */
export function gradeBatch(farm, cut, batch) {
  const { diary, chance, size, grades, reasons } = farm;
  const isUnderWay = diary.ago === 0 && batch === 2;
  const share = isUnderWay ? 0.5 : 1;
  const key = { farm_id: farm.id, date: diary.day, batch };
  diary.setTime(batch === 1 ? '07:30' : '11:00');
  const session = diary.create('grading-sessions', { id: sessionId(key), ...key });
  const add = (name, row) => diary.create(name, { session_id: session.id, ...row });
  const { weights, rate } = reasonWeights(farm);
  const forgotten = forgottenCell(farm);
  const lines = Math.ceil((size.countsPerDay * share) / 2 / cut.size);

  for (const [variety_id, cutStems] of cut) {
    const stems = (cutStems * share) / 2;
    const rejected = stems * rate * chance.between(0.6, 1.4);
    const gradeWeights = GRADE_WEIGHTS.with(0, variety_id === forgotten.variety_id ? 0 : GRADE_WEIGHTS[0]);
    let left = stems - rejected;
    for (let toGo = lines; toGo > 0; toGo -= 1) {
      const spread = toGo > 1 ? chance.between(0.7, 1.3) : 1;
      const counted = Math.max(DEFAULT_BUNCH_SIZE, wholeBunches((left / toGo) * spread));
      left -= counted;
      const grade_id = chance.weighted(grades, gradeWeights).id;
      add('grade-counts', { variety_id, grade_id, stems: counted, bunch_size: DEFAULT_BUNCH_SIZE });
    }
    for (const part of [0.6, 0.4]) {
      const reason_id = chance.weighted(reasons, weights).id;
      add('reject-counts', { variety_id, reason_id, stems: Math.ceil(rejected * part) });
    }
  }
  if (diary.ago === OLD_STOCK_DAYS && batch === 1) add('grade-counts', { ...forgotten, stems: 60 });
  if (isUnderWay) return;
  diary.setTime(batch === 1 ? '08:30' : '14:00');
  diary.act('grading-sessions', session, 'close');
}

export function discard({ diary }, { variety_id, grade_id }, stems, reason) {
  diary.create('graded-adjustments', { variety_id, grade_id, kind: 'discard', stems: -stems, date: diary.day, reason });
}

/** The balances that can be sold today, after a few bunches have been thrown out. */
export async function sellableStock(farm) {
  const forgottenId = gradedStockId(forgottenCell(farm));
  const stock = (await farm.diary.list('graded-stock')).filter(
    ({ id, available }) => id !== forgottenId && available >= 3 * DEFAULT_BUNCH_SIZE,
  );
  for (const cell of stock.filter(() => farm.chance.oneIn(40))) {
    discard(farm, cell, DEFAULT_BUNCH_SIZE, 'Too open to ship');
    cell.available -= DEFAULT_BUNCH_SIZE;
  }
  return stock;
}
