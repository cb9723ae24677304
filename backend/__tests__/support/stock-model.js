// Graded stock as the rules word it: facts in plain lists, and every figure worked out from all of them when asked.
// It shares no code with the product.
const sum = (rows) => rows.reduce((total, { stems }) => total + stems, 0);
const isIn = (cell) => (row) => row.variety_id === cell.variety_id && row.grade_id === cell.grade_id;

const HOLDING = ['confirmed', 'packed'];
const UNSHIPPED = ['requested', ...HOLDING];
const STEPS = {
  confirm: [['requested'], 'confirmed'],
  pack: [['confirmed'], 'packed'],
  ship: [['packed'], 'shipped'],
  deliver: [['shipped'], 'delivered'],
  release: [HOLDING, 'requested'],
  cancel: [UNSHIPPED, 'cancelled'],
};

export function figuresOf(graded, rejected) {
  const tenths = graded + rejected ? Math.round((1000 * rejected) / (graded + rejected)) : 0;
  return { graded, rejected, reject_pct: tenths / 10, grade_out_pct: graded + rejected ? (1000 - tenths) / 10 : 0 };
}

export class StockModel {
  tables = { 'grading-sessions': {}, 'grade-counts': {}, 'reject-counts': {}, 'graded-adjustments': {}, orders: {} };

  all(name) {
    return Object.values(this.tables[name]);
  }

  stems(name, belongs) {
    return sum(this.all(name).filter(belongs));
  }

  stock(cell) {
    const ordered = (statuses) =>
      sum(
        this.all('orders').flatMap(({ status, lines }) => (statuses.includes(status) ? lines.filter(isIn(cell)) : [])),
      );
    const facts = [
      ...this.all('grading-sessions').flatMap(({ date, lastClosed }) => lastClosed.map((row) => ({ ...row, date }))),
      ...this.all('graded-adjustments'),
    ].filter(isIn(cell));
    const on_hand = sum(facts) - ordered(['shipped', 'delivered']);
    const allocated = ordered(HOLDING);

    const by_age = [];
    for (const date of [...new Set(facts.map((fact) => fact.date))].sort().reverse()) {
      const stems = Math.min(sum(facts.filter((fact) => fact.date === date && fact.stems > 0)), on_hand - sum(by_age));
      if (stems > 0) by_age.push({ date, stems });
    }
    const [available, short] = [Math.max(0, on_hand - allocated), Math.max(0, allocated - on_hand)];
    return { on_hand, allocated, available, short, by_age };
  }

  /** Applies a write if the rules take it. @returns {string | undefined} the code of its refusal */
  apply({ name, verb, id, body }) {
    const current = this.tables[name][id];
    if (verb !== 'create' && !current) return 'not_found';
    const next = { id, ...current, ...body };
    const judge = { 'grading-sessions': this.#session, 'graded-adjustments': this.#adjustment, orders: this.#order };
    const refusal = (judge[name] ?? this.#row).call(this, verb, current, next);
    if (refusal) return refusal;
    if (verb === 'delete') delete this.tables[name][id];
    else this.tables[name][id] = next;
  }

  #session(verb, current, next) {
    next.status = verb === 'close' ? 'closed' : 'open';
    if (current?.status === next.status) return 'wrong_status';
    if (verb === 'create') next.lastClosed = [];
    if (verb === 'close') next.lastClosed = this.all('grade-counts').filter(({ session_id }) => session_id === next.id);
  }

  #row(_verb, current, next) {
    const isClosed = (row) => row && this.tables['grading-sessions'][row.session_id].status === 'closed';
    if (isClosed(current) || isClosed(next)) return 'session_closed';
  }

  #adjustment(_verb, _current, next) {
    if (next.stems < 0 && -next.stems > this.stock(next).on_hand) return 'insufficient_stock';
  }

  #order(verb, current, next) {
    const from = { create: [undefined], update: UNSHIPPED, delete: ['requested'] }[verb] ?? STEPS[verb][0];
    const changesNothing = verb === 'update' && JSON.stringify(next.lines) === JSON.stringify(current.lines);
    if (!from.includes(current?.status) && !changesNothing) return 'wrong_status';
    next.status = STEPS[verb]?.[1] ?? current?.status ?? 'requested';
    const held = (order, cell) => (HOLDING.includes(order?.status) ? sum(order.lines.filter(isIn(cell))) : 0);
    if (next.lines.some((cell) => held(next, cell) - held(current, cell) > this.stock(cell).available))
      return 'insufficient_stock';
  }
}
