import fc from 'fast-check';
import { formatNumber, parseTypedNumber } from '../index.js';

const SEEDED = { seed: 2027, numRuns: 1000 };

describe('Typed numbers', () => {
  test.each(['1,200', '1 200', ' 1200 ', '1\u00a0200', '1\u202f200', '+1200', '1,200/='])(
    'Given the stems %j, then they are 1,200',
    (typed) => expect(parseTypedNumber(typed, { whole: true })).toEqual({ value: 1200 }),
  );

  test.each([
    ['2.5', 2.5],
    ['.5', 0.5],
    ['2.', 2],
    ['−3', -3],
    ['-0', 0],
    ['1,234,567.89', 1_234_567.89],
    ['  ', null],
  ])('Given the amount %j, then it is %s', (typed, value) => expect(parseTypedNumber(typed)).toEqual({ value }));

  test.each([
    ['2,5', {}, /comma/],
    ['0,500', {}, /comma/],
    ['1.200,5', {}, /comma/],
    ['12,00', { whole: true }, /comma/],
    ['1.200', { whole: true }, /point/],
    ['12 00', {}, /space/],
    ['1e3', {}, /digits/],
    ['0x10', {}, /digits/],
    ['12 kg', {}, /digits/],
    ['1.2.3', {}, /not a number/],
    ['-', {}, /not a number/],
    ['.', {}, /not a number/],
    ['/=', {}, /not a number/],
  ])('Given %j (%j), then the message names the cause', (typed, options, cause) => {
    expect(parseTypedNumber(typed, options)).toEqual({ error: expect.stringMatching(cause) });
  });

  test('Given any amount as the app shows it, with commas or spaces, then it reads back the same', () => {
    const amount = fc.integer({ min: -1e14, max: 1e14 }).map((thousandths) => thousandths / 1000);
    const property = fc.property(amount, fc.constantFrom(',', ' ', ''), (value, mark) => {
      expect(parseTypedNumber(formatNumber(value).replaceAll(',', mark))).toEqual({ value });
    });
    fc.assert(property, SEEDED);
  });

  test('Given any keys, then they give a message, or a number in which marks only stood before groups of three', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0011259,,. -'), minLength: 1, maxLength: 9 });
    const property = fc.property(keys, (typed) => {
      const { value, error } = parseTypedNumber(typed);
      const bare = typed.trim().replace(/(?<=\d)(,| +)(?=\d{3}(?!\d))/g, '');
      expect(error ? undefined : bare ? Number(bare) + 0 : null).toBe(value);
    });
    fc.assert(property, SEEDED);
  });
});
