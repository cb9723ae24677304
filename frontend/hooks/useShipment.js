import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { fields as f, isSame, pricedLines, Refusal, RESOURCES, sumOf, sumStems } from '../../valueobjects/index.js';
import { toastSaved } from '../utils/feedback';
import { cleanValue } from '../utils/formValues';
import { cellName } from '../utils/stock';
import { useNames } from './useNames';
import { useFormInput, useTypedForm } from './useTypedForm';
import { useWrites } from './useWrites';

const { awb, carrier, lines: orderLines } = RESOURCES.orders.fields;
const STEMS = f.whole(0, f.MAX_STEMS);
const FIELDS = { awb, carrier, lines: f.lines({ ...orderLines.fields, stems: STEMS, ordered: f.stems() }) };

/** Ships an order as it really left. Changed stems are an edit that goes first; if that is refused, nothing ships. */
export function useShipment(order, onShipped) {
  const { t } = useTranslation();
  const writes = useWrites();
  const { nameOf } = useNames();
  const seenAt = useRef(order.updated_at);

  function send({ lines: typed, ...shipping }) {
    const lines = typed.filter(({ stems }) => stems > 0).map(({ ordered, ...line }) => line);
    if (lines.length === 0) throw new Refusal('invalid', 'Every line is 0. If nothing left, cancel the order instead.');
    const write = (action, input) => ({ resource: 'orders', id: order.id, action, input });
    const edit = { ...write('update', { lines }), seenAt: seenAt.current };
    const unchanged = isSame(lines, orderLines.schema.parse(order.lines));
    return writes.several([...(unchanged ? [] : [edit]), write('ship', shipping)]);
  }

  const form = useTypedForm({
    nameOf,
    fields: FIELDS,
    initial: { ...order, lines: order.lines.map((line) => ({ ...line, ordered: line.stems })) },
    send,
    onSaved(results) {
      toastSaved({ ...results.at(-1), warnings: results.flatMap(({ warnings }) => warnings) }, t('Order shipped.'));
      onShipped();
    },
  });
  useEffect(() => {
    if (!form.dirty) seenAt.current = order.updated_at;
  });

  const lines = useFormInput(form).lines.map((line) => ({
    ...line,
    name: cellName(line, nameOf),
    stems: cleanValue(STEMS, line.stems) ?? 0,
  }));
  const total = sumOf(pricedLines({ lines, currency: order.currency }), ({ amount }) => amount);
  return { form, lines, stems: sumStems(lines), total };
}
