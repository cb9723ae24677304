import { Op } from 'sequelize';
import { forecastForWeek, gradingFigures, groupBy, ungraded, weeksIn } from '../../../valueobjects/index.js';
import { byColumns } from './ordering.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const total = (rows, column) => sum(rows.map((row) => row[column]));

const sortedList = async (source, name, column) => (await source.find(name)).sort(byColumns(column));

const dayTotals = (source, inRange, ...figures) =>
  source.find('day-totals', { where: { id: inRange }, attributes: ['id', ...figures], order: ['id'] });

/** Each week of the range, with the days that fall in it. */
const inWeeks = (days, from, to) =>
  weeksIn(from, to).map((week) => ({ ...week, days: days.filter(({ id }) => id >= week.from && id <= week.to) }));

/** A week that the range cuts still shows its whole forecast. */
export async function production(source, { from, to, inRange, planting_id }) {
  const plantings = await source.find('plantings', {
    where: planting_id ? { id: planting_id } : { kept_until: { [Op.gte]: from } },
  });
  const days = planting_id
    ? (await source.sums('harvests', { by: ['date'], of: ['stems'], where: { planting_id, date: inRange } })).map(
        ({ date, stems }) => ({ id: date, harvested: { [plantings[0].variety_id]: stems } }),
      )
    : await dayTotals(source, inRange, 'harvested');
  const plantingsOf = groupBy(plantings, ({ variety_id }) => variety_id);
  const varieties = await sortedList(source, 'varieties', 'name');

  const rows = inWeeks(days, from, to).flatMap(({ week, sunday, days }) =>
    varieties.flatMap(({ id, name }) => {
      const forecast = sum((plantingsOf.get(id) ?? []).map((planting) => forecastForWeek(planting, sunday)));
      const harvested = sum(days.map((day) => day.harvested[id] ?? 0));
      return forecast || harvested ? { week, variety: name, forecast, harvested } : [];
    }),
  );
  return { rows, totals: { forecast: total(rows, 'forecast'), harvested: total(rows, 'harvested') } };
}

export async function grading(source, { inRange }) {
  const varieties = await sortedList(source, 'varieties', 'name');
  const rows = [];
  for (const day of await dayTotals(source, inRange, 'harvested', 'graded', 'rejected')) {
    for (const { id, name } of varieties) {
      const harvested = day.harvested[id] ?? 0;
      const figures = gradingFigures(day.graded[id] ?? 0, sum(Object.values(day.rejected[id] ?? {})));
      if (harvested || figures.graded || figures.rejected)
        rows.push({ date: day.id, variety: name, harvested, ...figures });
    }
  }
  const totals = {
    harvested: total(rows, 'harvested'),
    ...gradingFigures(total(rows, 'graded'), total(rows, 'rejected')),
  };
  return { rows, totals: { ...totals, ungraded: ungraded(totals) } };
}

export async function rejects(source, { from, to, inRange, variety_id }) {
  const varieties = (await sortedList(source, 'varieties', 'name')).filter(
    ({ id }) => !variety_id || id === variety_id,
  );
  const reasons = await sortedList(source, 'reject-reasons', 'label');
  const rows = [];
  for (const { week, days } of inWeeks(await dayTotals(source, inRange, 'rejected'), from, to)) {
    for (const variety of varieties) {
      const counted = days.flatMap(({ rejected }) => rejected[variety.id] ?? []);
      for (const reason of counted.length ? reasons : []) {
        const stems = counted.reduce((all, byReason) => all + (byReason[reason.id] ?? 0), 0);
        if (stems) rows.push({ week, variety: variety.name, reason: reason.label, stems });
      }
    }
  }
  const top_reasons = [...groupBy(rows, ({ reason }) => reason)]
    .map(([reason, ofReason]) => ({ reason, stems: total(ofReason, 'stems') }))
    .sort((a, b) => b.stems - a.stems || byColumns('reason')(a, b))
    .slice(0, 5);
  return { rows, totals: { stems: total(rows, 'stems'), top_reasons } };
}
