import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emptyStock, fields as f, gradedStockId, invalid, RESOURCES, stockFigures } from '../../valueobjects/index.js';
import { toastSaved } from '../utils/feedback';
import { useOnline } from './useEngine';
import { useLookup } from './useLookup';
import { useNames } from './useNames';
import { useFormInput, useTypedForm } from './useTypedForm';
import { useWrites } from './useWrites';

const { variety_id, grade_id, reason } = RESOURCES['graded-adjustments'].fields;

/** The user always types a plain number of stems; the way it is meant gives the sign. */
const SIGNED = {
  counted: (stems, onHand) => stems - onHand,
  add: (stems) => stems,
  remove: (stems) => -stems,
};
const FIELDS = { variety_id, grade_id, way: f.choice(Object.keys(SIGNED)), stems: f.whole(0, f.MAX_STEMS), reason };

/**
 * The form of one discard or correction, with the balance `before` it and, once a number is typed, `after` it.
 * @param {{ kind: 'discard'|'correction', cell?: object, onSaved: () => void }} options without a cell, the user picks one
 */
export function useStockAdjustment({ kind, cell, onSaved }) {
  const { t } = useTranslation();
  const writes = useWrites();
  const online = useOnline();
  const names = useNames();
  const liveBalances = useLookup('graded-stock');
  // While the answer is awaited the balances already count this entry, and the preview would count it twice.
  const [sentFrom, setSentFrom] = useState(null);
  const balanceOf = (chosen) => (sentFrom ?? liveBalances).get(gradedStockId(chosen)) ?? emptyStock(chosen);

  async function send({ way, ...input }, checkStock) {
    const stems = SIGNED[way](input.stems, balanceOf(input).on_hand);
    if (stems === 0) {
      throw invalid({ stems: way === 'counted' ? 'This is the figure already in stock.' : 'This cannot be 0.' });
    }
    setSentFrom(liveBalances);
    const adjustment = { ...input, kind, stems, ...(way === 'counted' && { counted: input.stems }) };
    const write = { resource: 'graded-adjustments', action: 'create', input: adjustment, checkStock };
    const [result] = await writes.several([write]).finally(() => setSentFrom(null));
    return result;
  }

  function finish(result) {
    toastSaved(result, kind === 'discard' ? t('Stems discarded.') : t('Stock corrected.'));
    onSaved();
  }

  const form = useTypedForm({
    ...names,
    fields: FIELDS,
    initial: { variety_id: cell?.variety_id, grade_id: cell?.grade_id, way: kind === 'discard' ? 'remove' : 'counted' },
    send,
    onSaved: finish,
  });

  const input = useFormInput(form);
  const before = input.variety_id && input.grade_id ? balanceOf(input) : null;
  const typed = before && FIELDS.stems.schema.safeParse(input.stems).success;
  const after = typed
    ? stockFigures(before.on_hand + SIGNED[input.way](input.stems, before.on_hand), before.allocated)
    : null;
  // Stems that were thrown out are gone, even if this tablet has not yet heard of the session that brought them in.
  const outOfDate = !online && form.refusal?.code === 'insufficient_stock';
  const saveAnyway = outOfDate ? () => form.submitWith((given) => send(given, false), finish) : undefined;
  return { form, way: input.way, before, after, online, saveAnyway };
}
