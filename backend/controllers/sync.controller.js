import { z } from 'zod';
import { fields as f, LIMITS, parseInput, Refusal } from '../../valueobjects/index.js';
import { SyncService } from '../services/sync.service.js';

const syncSchema = f.schemaOf({
  cursor: f.optional({ schema: z.string('Pass the cursor of the last answer, or null.') }),
  limit: f.optional(f.whole(1, LIMITS.syncPage), LIMITS.syncPage),
  writes: f.optional({ schema: z.array(z.unknown(), 'This must be a list.') }, []),
});

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export class SyncController {
  /** @param {(user: object, method: unknown, path: unknown, body: unknown) => object} commandFor the table of writes */
  static async exchange(commandFor, req, res) {
    const { writes, cursor, limit } = parseInput(syncSchema, req.body ?? {});
    if (writes.length > LIMITS.syncWrites) throw new Refusal('too_large', 'A sync takes at most 1,000 writes.');
    const commands = writes.map((write) => {
      const { write_id, method, path } = write ?? {};
      const body = write?.body ?? {};
      return commandFor(req.user, method, path, isObject(body) && write_id ? { ...body, write_id } : body);
    });
    const { outcomes, ...pulled } = await SyncService.exchange(req.user, { commands, cursor, limit });
    const results = outcomes.map(({ status, warnings, refusal }, index) => ({
      write_id: commands[index].envelope?.write_id ?? echoed(writes[index]?.write_id),
      status,
      warnings,
      error: refusal,
    }));
    // The answer has the time already, and a farm pays for each byte of a poll.
    res.sendDate = false;
    res.json({ results, ...pulled });
  }
}

const echoed = (writeId) => (typeof writeId === 'string' ? writeId : null);
