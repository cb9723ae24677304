import { z } from 'zod';
import { fields, LIMITS, notFound, parseEnvelope, parseNewId, parseWrite, Refusal } from '../../valueobjects/index.js';

const { schema: idSchema } = fields.id();

/** What is not a UUID names no record. */
export function pathId(text) {
  const { success, data } = idSchema.safeParse(text);
  if (!success) throw notFound();
  return data;
}

/** A whole number in a query string, where everything is text. */
const queryNumber = (min, max) => ({
  schema: z.preprocess((text) => (/^\d+$/.test(text) ? Number(text) : text), fields.whole(min, max).schema),
});

export const pagingFields = (defaultLimit = 200) => ({
  limit: fields.optional(queryNumber(1, LIMITS.listPage), defaultLimit),
  after: fields.optional(fields.text(500)),
});

/**
 * Parses a write request for the service that performs it.
 * @param {{ resource: object, verb: string, id?: string, body: unknown, permitted: boolean }} request
 * @returns {import('../services/writes.service.js').Command}
 */
export function toCommand({ resource, verb, id, body = {}, permitted }, perform) {
  const command = { resource, verb, permitted, perform, id: null, envelope: {} };
  const refusals = [];
  // Each part is read on its own, so that a bad field still leaves the ids by which replays and dependants are known.
  const read = (part, parse) => {
    try {
      command[part] = parse();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
    }
  };
  read('id', () => (verb === 'create' ? parseNewId(body) : pathId(id)));
  read('envelope', () => parseEnvelope(body));
  read('input', () => parseWrite(resource, verb, body));
  if (refusals.length) Object.assign(command, { refusal: refusals[0], input: undefined });
  if (typeof body?.session_id === 'string') command.sessionId = body.session_id.toLowerCase();
  return command;
}
