import { useTranslation } from 'react-i18next';
import { formatPercent, gradingFigures } from '../../../valueobjects/index.js';
import { compareNames } from '../../utils/words';
import { Card } from '../Card';
import { Table } from '../Table';

const sum = (cells = {}) => Object.values(cells).reduce((total, stems) => total + stems, 0);

function addUp(byVariety) {
  const totals = {};
  for (const cells of byVariety.values())
    for (const [id, stems] of Object.entries(cells)) totals[id] = (totals[id] ?? 0) + stems;
  return totals;
}

const lineOf = (graded, rejected) => ({ ...graded, ...gradingFigures(sum(graded), sum(rejected)) });

/** Variety × grade, for the varieties that have entries and those in `alsoShown`. `rows` is a session's summary. */
export function SessionGrid({ rows: { graded, rejected }, alsoShown = [], names, onVariety }) {
  const { t } = useTranslation();
  const totals = addUp(graded);
  const lines = [...new Set([...graded.keys(), ...rejected.keys(), ...alsoShown])]
    .map((id) => ({ id, variety: names.nameOf('varieties', id), ...lineOf(graded.get(id), rejected.get(id)) }))
    .sort((a, b) => compareNames(a.variety, b.variety));
  const figure = (key, title, more) => ({ key, title, numeric: true, width: 62, ...more });
  const columns = [
    { key: 'variety', title: t('Variety'), width: 146 },
    ...names.optionsOf('grades', Object.keys(totals)).map(({ value, label }) => figure(value, label)),
    figure('graded', t('Graded'), { width: 76, tone: () => 'main' }),
    figure('rejected', t('Rejected'), { width: 80 }),
    figure('reject_pct', t('Reject %'), { width: 76, format: formatPercent }),
  ];
  return (
    <Card flush title={t('Stems by variety and length')}>
      <Table
        testID="grid"
        pageSize={100}
        columns={columns}
        rows={lines}
        totals={lineOf(totals, addUp(rejected))}
        onRowPress={onVariety && (({ id }) => onVariety(id))}
        empty={t('Nothing was entered in this session.')}
      />
    </Card>
  );
}

export function RejectsByReason({ rows: { rejected }, names }) {
  const { t } = useTranslation();
  const totals = addUp(rejected);
  const lines = Object.entries(totals)
    .map(([id, stems]) => ({ id, reason: names.nameOf('reject-reasons', id), stems }))
    .sort((a, b) => b.stems - a.stems);
  if (lines.length === 0) return null;
  const columns = [
    { key: 'reason', title: t('Reason') },
    { key: 'stems', title: t('Stems'), numeric: true },
  ];
  return (
    <Card flush title={t('Rejects by reason')}>
      <Table columns={columns} rows={lines} totals={{ stems: sum(totals) }} />
    </Card>
  );
}
