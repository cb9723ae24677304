import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { EFFORT } from '../support/effort.js';
import { createFarm } from '../support/farm.js';
import { byId, followerOf, queued } from '../support/follower.js';
import { idsOf } from '../support/outcome.js';
import { make } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const NAME = 'scout-observations';

const server = serverForFile();

const step = fc.record({
  verb: fc.constantFrom('create', 'create', 'create', 'create', 'update', 'update', 'delete', 'resolve'),
  target: fc.nat(20),
  bed: fc.nat(1),
  pest: fc.constantFrom('Thrips', 'THRIPS', 'Mites'),
  severity: fc.nat(4),
  day: fc.integer({ min: 1, max: 6 }),
});

const isCalmedBy = (seen) => (other) =>
  other.block_id === seen.block_id &&
  other.pest.toLowerCase() === seen.pest.toLowerCase() &&
  other.severity < 3 &&
  other.observed_at > seen.observed_at;

test('Given observations, edits and deletions in any order, then alerts and each latest follow from the facts alone', async () => {
  const farm = await createFarm(server.url);
  const tablet = followerOf(farm.admin);
  const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 6 }), { minLength: 4, maxLength: 4 });

  const property = fc.asyncProperty(rounds, async (batches) => {
    const beds = [await make(farm, 'blocks'), await make(farm, 'blocks')];
    const facts = new Map();
    function take({ verb, target, bed, pest, severity, day }) {
      const id = verb === 'create' ? randomUUID() : [...facts.keys()][target % facts.size];
      if (!id || (verb === 'resolve' && facts.get(id).severity < 3)) return [];
      const body = { block_id: beds[bed].id, pest, severity, observed_at: `2025-05-0${day}T06:00:00.000Z` };
      if (verb === 'delete') facts.delete(id);
      else facts.set(id, { id, ...facts.get(id), ...(verb === 'resolve' ? { resolved: true } : body) });
      return queued(NAME, verb, id, body);
    }

    for (const steps of batches) {
      await farm.admin.sync({ writes: steps.flatMap(take), limit: 1 });
      await tablet.pull();
      const all = [...facts.values()];
      for (const { id: block_id } of beds) {
        const stored = await farm.admin.list(`/${NAME}?block_id=${block_id}`);
        const onBed = all.filter((seen) => seen.block_id === block_id);
        const open = onBed.filter((seen) => seen.severity >= 3 && !seen.resolved && !all.some(isCalmedBy(seen)));
        expect([idsOf(stored), idsOf(stored.filter((row) => row.alert_open))]).toEqual([idsOf(onBed), idsOf(open)]);
        expect(stored.filter((row) => row.latest).map((row) => row.observed_at)).toEqual(
          onBed
            .map((seen) => seen.observed_at)
            .sort()
            .slice(-1),
        );
        expect(byId(tablet.rows(NAME).filter((row) => row.block_id === block_id))).toEqual(byId(stored));
      }
    }
  });
  await tablet.pull();
  await fc.assert(property, { seed: 2027, numRuns: 12 * EFFORT, endOnFailure: true });
});
