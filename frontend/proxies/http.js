import axios from 'axios';
import { Refusal } from '../../valueobjects/index.js';

const TIMEOUT_MS = 15_000;

/** Our server did not answer: no network, a timeout, or a page from someone in between. */
export const unreachable = (why = {}) =>
  Object.assign(
    new Refusal('unavailable', 'There is no connection to the server. Try again when the signal is back.'),
    {
      offline: true,
      ...why,
    },
  );

function parseJson(data) {
  try {
    return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

/** Only a refusal in our own form counts as one. A carrier's 403 or a gateway's 404 must not set an entry aside. */
function failureOf({ status, data }) {
  const { code, message, ...details } = parseJson(data) ?? {};
  const refusal = new Refusal(code, message, details);
  return Object.assign(refusal.status === status ? refusal : unreachable(), { tooLarge: status === 413 });
}

/**
 * Makes the function that every call goes through. It resolves with the parsed answer, or with `{ data, headers }`
 * if `file` (a `responseType`) is given, and rejects with a Refusal.
 */
export function createRequest({ serverUrl, token, timeout = TIMEOUT_MS }) {
  const client = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout,
    // `false` leaves a header out: these would go with every poll, and say nothing that the server needs.
    headers: { Accept: false, 'User-Agent': false, Authorization: Boolean(token) && `Bearer ${token}` },
    transformResponse: [],
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return async ({ file, ...config }) => {
    const deadline = Date.now() + (config.timeout ?? timeout);
    const response = await client.request({ ...config, responseType: file ?? 'text' }).catch((error) => {
      // Android reports a call that ran out of time as any other network error.
      throw unreachable({ timedOut: error.code === 'ETIMEDOUT' || Date.now() >= deadline });
    });
    if (response.status >= 300) throw failureOf(response);
    const answer = file ? !response.headers['content-type']?.includes('html') && response : parseJson(response.data);
    if (!answer) throw unreachable();
    return answer;
  };
}
