import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  fields as f,
  gradedStockId,
  oldDiscardId,
  Refusal,
  RESOURCES,
  stockFigures,
  sumStems,
} from '../../valueobjects/index.js';
import { toast, toastSaved } from '../utils/feedback';
import { cleanValue } from '../utils/formValues';
import { useGoBack } from '../utils/navigation';
import { STOCK_FILTERS } from '../utils/stock';
import { useCan } from './useCan';
import { useLookup } from './useLookup';
import { useNames } from './useNames';
import { useSession } from './useSession';
import { useStockCells } from './useStock';
import { useToday } from './useToday';
import { useFormInput, useTypedForm } from './useTypedForm';
import { useWrites } from './useWrites';

const { variety_id, grade_id, reason } = RESOURCES['graded-adjustments'].fields;
const MAX_CELLS = 10_000;
const FIELDS = { reason, lines: f.lines({ variety_id, grade_id, stems: f.whole(0, f.MAX_STEMS) }, MAX_CELLS) };

/** One discard for every cell with old stems, filled in. A row's `short` is what its orders would then lack. */
export function useOldStockDiscard() {
  const { t } = useTranslation();
  const writes = useWrites();
  const { nameOf } = useNames();
  const goBack = useGoBack();
  const forbidden = !useCan()('graded-adjustments');
  const liveCells = useStockCells();
  // Once the discards are queued nothing is old any more, but the sheet must stay until they are answered.
  const [sentFrom, setSentFrom] = useState(null);
  const cells = sentFrom ?? liveCells;
  const byId = new Map(cells.map((cell) => [cell.id, cell]));
  const today = useToday();
  const { max_age_days } = useSession().company;
  const adjustments = useLookup('graded-adjustments');

  function idFor(line) {
    const cell = byId.get(gradedStockId(line));
    const id = line.stems === cell.old ? oldDiscardId(cell, today, max_age_days) : undefined;
    // If that record is here and the stems are too, a correction has brought them back.
    return adjustments.has(id) ? undefined : id;
  }

  async function send({ lines, reason: why }) {
    const discards = lines
      .filter(({ stems }) => stems > 0)
      .map((line) => ({
        resource: 'graded-adjustments',
        action: 'create',
        id: idFor(line),
        input: { ...line, kind: 'discard', stems: -line.stems, reason: why },
      }));
    if (discards.length === 0) throw new Refusal('invalid', 'Every line is 0, so there is nothing to discard.');
    setSentFrom(cells);
    return writes.several(discards).finally(() => setSentFrom(null));
  }

  const form = useTypedForm({
    nameOf,
    forbidden,
    readOnly: forbidden,
    fields: FIELDS,
    initial: {
      reason: t('Too old'),
      lines: cells.filter(STOCK_FILTERS.old).map((cell) => ({ ...cell, stems: cell.old })),
    },
    send,
    onSaved(results) {
      if (results.some(({ refusal }) => refusal)) toast(t('Some discards were refused. See them under Sync.'), 'amber');
      else toastSaved(results[0], t('Stems discarded.'));
      goBack();
    },
  });

  const rows = useFormInput(form).lines.map((line) => {
    const cell = byId.get(gradedStockId(line));
    const stems = cleanValue(FIELDS.lines.fields.stems, line.stems) ?? 0;
    return { ...cell, stems, short: cell.allocated && stockFigures(cell.on_hand - stems, cell.allocated).short };
  });
  return { form, rows, total: sumStems(rows) };
}
