import fc from 'fast-check';
import {
  barsEntry,
  firstOpenBatch,
  formatMoney,
  gradingFigures,
  grossPay,
  invoiceStatus,
  isCurrency,
  lineAmount,
  oldStems,
  plantedArea,
  pricedLines,
  quantityUsed,
  stemsPerSquareMetre,
  totalOfLines,
} from '../index.js';

const SEEDED = { seed: 2027, numRuns: 1000 };
const upTo = (max, min = 0) => fc.integer({ min, max });

/** A quotient of whole numbers rounded half up, with no floating point. */
const halfUp = (dividend, divisor) => Number((2n * dividend + BigInt(divisor)) / (2n * BigInt(divisor)));
const times = (a, b) => BigInt(a) * BigInt(b);

describe('Money', () => {
  test.each([
    [1, 1.005, 'KES', 'KES 1.01'],
    [3, 0.335, 'ETB', 'ETB 1.01'],
    [1, 0.0049, 'TZS', 'TZS 0.00'],
    [5, 0.5, 'UGX', 'UGX 3'],
    [1001, 2.5, 'RWF', 'RWF 2,503'],
    [10_000_000, 9999.9999, 'EUR', 'EUR 99,999,999,000.00'],
  ])('Given %d stems at %d %s, then the line is %s', (stems, price, currency, shown) => {
    expect(formatMoney(lineAmount(stems, price, currency), currency)).toBe(shown);
  });

  test('Given any lines, then the total is the sum of each rounded half up to the minor unit', () => {
    const lines = fc.array(fc.tuple(upTo(1e7, 1), upTo(1e7)), { maxLength: 10 });
    const property = fc.property(
      lines,
      fc.constantFrom(['KES', 100], ['UGX', 1], ['OMR', 1000]),
      (pairs, [currency, minor]) => {
        const order = { currency, lines: pairs.map(([stems, price]) => ({ stems, price: price / 10_000 })) };
        const minorUnits = pairs.reduce((all, pair) => all + halfUp(times(...pair), 10_000 / minor), 0);
        expect(totalOfLines(pricedLines(order))).toBe(minorUnits / minor);
      },
    );
    fc.assert(property, SEEDED);
  });

  test('Given any monthly rate and days, then gross pay is rounded once, at the end', () => {
    const property = fc.property(upTo(1e9), upTo(31), upTo(31, 1), (cents, days, workingDays) => {
      expect(grossPay({ rate_type: 'monthly', rate: cents / 100, days }, workingDays, 'KES')).toBe(
        halfUp(times(cents, days), workingDays) / 100,
      );
    });
    fc.assert(property, SEEDED);
  });

  test('Given a code with more decimals than are stored, then it is no currency', () => {
    expect(['KES', 'OMR', 'CLF', 'KSH'].map(isCurrency)).toEqual([true, true, false, false]);
  });

  test.each([
    [{ paid: 0 }, '2027-01-31', 'unpaid'],
    [{ paid: 1 }, '2027-01-31', 'part_paid'],
    [{ paid: 999.99 }, '2027-02-01', 'overdue'],
    [{ paid: 1000 }, '2027-02-01', 'paid'],
    [{ paid: 0, status: 'void' }, '2027-02-01', 'void'],
    [{ paid: 0, status: 'overdue' }, '2027-01-31', 'unpaid'],
  ])('Given an invoice of 1,000 due on 31 January with %j, then on %s it is %s', (more, today, status) => {
    expect(invoiceStatus({ total: 1000, due_on: '2027-01-31', ...more }, today)).toBe(status);
  });
});

describe('Grading', () => {
  test.each([
    [900, 100, 90, 10],
    [0, 0, 0, 0],
    [0, 7, 0, 100],
    [2, 1, 66.7, 33.3],
    [1999, 1, 99.9, 0.1],
    [15, 1, 93.7, 6.3],
  ])(
    'Given %d graded and %d rejected, then grade-out is %d and rejects %d',
    (graded, rejected, grade_out_pct, reject_pct) => {
      expect(gradingFigures(graded, rejected)).toEqual({ graded, rejected, grade_out_pct, reject_pct });
    },
  );

  test('Given any counts, then the reject percentage is rounded half up and grade-out is the rest', () => {
    const property = fc.property(upTo(1e10), upTo(1e10, 1), (graded, rejected) => {
      const tenths = halfUp(times(1000, rejected), graded + rejected);
      expect(gradingFigures(graded, rejected)).toMatchObject({
        reject_pct: tenths / 10,
        grade_out_pct: (1000 - tenths) / 10,
      });
    });
    fc.assert(property, SEEDED);
  });

  test.each([
    [[], 1],
    [['closed'], 2],
    [['closed', 'open', 'closed'], 2],
    [['open', 'closed'], 1],
  ])('Given batches that are %j, then late entries go to batch %d', (statuses, batch) => {
    expect(firstOpenBatch(statuses.map((status, index) => ({ status, batch: index + 1 })))).toBe(batch);
  });

  test('Given stems of four and five days, then only those more than four days old are old', () => {
    const by_age = [
      { date: '2027-01-02', stems: 40 },
      { date: '2027-01-01', stems: 5 },
    ];
    expect(oldStems({ by_age }, '2027-01-06', 4)).toBe(5);
  });
});

describe('The field', () => {
  test('Given any dose and water, then the quantity is dose × water ÷ 1,000 to three decimals', () => {
    const property = fc.property(upTo(1e6), upTo(1e8), (dose, water) => {
      expect(quantityUsed(dose / 1000, water / 10)).toBe(halfUp(times(dose, water), 10_000) / 1000);
    });
    fc.assert(property, SEEDED);
  });

  test('Given a re-entry interval, then only its own blocks are barred, and only until it ends', () => {
    const spray = { block_ids: ['a'], no_entry_until: '2027-01-06T12:00:00.000Z' };
    const [before, atEnd] = ['2027-01-06T11:59:59.000Z', spray.no_entry_until];

    expect([barsEntry(spray, 'a', before), barsEntry(spray, 'a', atEnd), barsEntry(spray, 'b', before)]).toEqual([
      true,
      false,
      false,
    ]);
    expect(barsEntry({ ...spray, no_entry_until: null }, 'a', before)).toBe(false);
  });

  test('Given blocks with and without an area, then stems per m² is a figure or nothing', () => {
    expect([300, 0, null].map((area_m2) => stemsPerSquareMetre(1000, area_m2))).toEqual([3.3, null, null]);
  });

  test('Given a shared block, then its area is split by plants among those that stand in it', () => {
    const planting = { id: 'a', block_id: 'A', plants: 1000, stage: 'harvesting', planted_on: '2026-01-01' };
    const others = [
      planting,
      { ...planting, id: 'beside', plants: 3000 },
      { ...planting, id: 'gone', stage: 'uprooted' },
      { ...planting, id: 'planned', stage: 'planted', planted_on: '2027-06-01' },
      { ...planting, id: 'elsewhere', block_id: 'B' },
    ];
    expect(plantedArea(planting, { area_m2: 500 }, others, '2027-01-06')).toBe(125);
    expect(plantedArea(planting, { area_m2: 500 }, [planting], '2027-01-06')).toBe(500);
  });
});
