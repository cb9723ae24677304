// Every change to a company's data is made under the lock on its counter row. That lock is what stops overselling,
// across processes too, and makes change numbers commit in order.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Transaction } from 'sequelize';
import { TABLES } from '../tables.js';
import { inWritersTurn, isDatabaseFault, writeTransaction } from './connection.js';
import { UnitOfWork } from './unit-of-work.js';

const MAX_WRITES_PER_COMMIT = 1000;

/** A change number is at least the time in microseconds, so it also tells when the server stored the change. */
export const seqAt = (time) => new Date(time).getTime() * 1000;

/** @returns {Promise<{ last_seq: number, heads: Record<string, number> }>} `heads` is each table's last change */
export const readCounter = async (companyId, options) =>
  (await TABLES.counters.find(companyId, { ...options, where: { id: companyId } }))[0] ?? { last_seq: 0, heads: {} };

/** The counter, and a time before which every stored change is already committed. */
export async function settledCounter(companyId) {
  const time = new Date().toISOString();
  return { time, counter: await inWritersTurn(() => readCounter(companyId, { lock: Transaction.LOCK.SHARE })) };
}

/** Company id → the jobs that wait for its lock. A company is listed while its jobs are being run. */
const waiting = new Map();

/**
 * Runs `run` under the company's lock, and resolves once its changes are on disk. Jobs that arrive together share one
 * transaction. One that throws loses its draft and stops no other.
 * @param {(work: UnitOfWork) => Promise<T>} run
 * @param {{ size?: number, needs?: [table: string, id: string][] }} [hints] its number of writes, and the records that
 *   it will ask for, which are read in bulk
 * @returns {Promise<T>}
 * @template T
 */
export function inCompanyLock(companyId, run, { size = 1, needs = [] } = {}) {
  return new Promise((resolve, reject) => {
    const job = { run, size, needs, resolve, reject };
    if (waiting.has(companyId)) waiting.get(companyId).push(job);
    else drain(companyId, waiting.set(companyId, [job]).get(companyId));
  });
}

async function drain(companyId, jobs) {
  while (jobs.length) {
    // Lets the requests that have already arrived join this commit.
    await nextTurn();
    const group = takeGroup(jobs);
    try {
      const answers = await writeTransaction((transaction) => commit(companyId, group, transaction));
      answers.forEach((answer) => answer());
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
    }
  }
  waiting.delete(companyId);
}

function takeGroup(jobs) {
  let count = 1;
  let writes = jobs[0].size;
  while (count < jobs.length && (writes += jobs[count].size) <= MAX_WRITES_PER_COMMIT) count += 1;
  return jobs.splice(0, count);
}

async function commit(companyId, group, transaction) {
  const { last_seq, heads } = await readCounter(companyId, { transaction, lock: Transaction.LOCK.UPDATE });
  const firstSeq = Math.max(last_seq, seqAt(Date.now()));
  const work = new UnitOfWork(companyId, { seq: firstSeq, heads }, transaction);
  await loadNeeds(work, group);

  const answers = [];
  for (const { run, resolve, reject } of group) {
    try {
      const result = await run(work);
      work.keep();
      answers.push(() => resolve(result));
    } catch (error) {
      if (isDatabaseFault(error)) throw error;
      work.discard();
      answers.push(() => reject(error));
    }
  }

  await work.finish();
  const { seq } = work.counter;
  if (seq > firstSeq) {
    await TABLES.counters.save(companyId, [{ id: companyId, last_seq: seq, heads }], { transaction });
    await TABLES.commits.save(companyId, [{ id: String(seq) }], { transaction });
  }
  return answers;
}

async function loadNeeds(work, group) {
  const idsByTable = {};
  for (const { needs } of group) for (const [name, id] of needs) (idsByTable[name] ??= []).push(id);
  for (const [name, ids] of Object.entries(idsByTable)) await work.load(name, ids);
}
