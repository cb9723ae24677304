import { LIMITS, requestFor } from '../../valueobjects/index.js';

const SMALLEST_PAGE = 25;
/** An answer this quick leaves room for twice as much within the timeout. */
const QUICK_MS = 4000;
/** While nothing gets through, packing the whole queue for every attempt would only slow the screen. */
const OFFLINE_BATCH = 20;
/** A character takes up to three bytes, so this many always fit a request. */
export const MAX_REQUEST_CHARS = Math.floor(LIMITS.jsonBytes / 3) - 1000;

const toWrite = ({ write_id, resource, action, record_id, body }) => ({
  write_id,
  ...requestFor(resource, action, record_id),
  body: action === 'create' ? { id: record_id, ...body } : body,
});

/** How much to send and ask for at once: less after a timeout, and more again when the link proves quick. */
export class Pace {
  batch = LIMITS.syncWrites;
  page = LIMITS.syncPage;

  /** The first writes of `entries`, as many as one request should carry. */
  take(entries, online) {
    let chars = 0;
    return entries
      .slice(0, online ? this.batch : Math.min(this.batch, OFFLINE_BATCH))
      .map(toWrite)
      .filter((write, index) => (chars += JSON.stringify(write).length + 1) <= MAX_REQUEST_CHARS || index === 0);
  }

  slowDown(sent) {
    if (sent > 0) this.batch = Math.ceil(sent / 2);
    this.page = Math.max(SMALLEST_PAGE, Math.ceil(this.page / 2));
  }

  speedUp({ sent, more, tookMs }) {
    if (tookMs > QUICK_MS) return;
    if (sent >= this.batch) this.batch = Math.min(LIMITS.syncWrites, this.batch * 2);
    if (more) this.page = Math.min(LIMITS.syncPage, this.page * 2);
  }
}
