import { gzipSync, strToU8 } from 'fflate';
import { createRequest, unreachable } from './http.js';

const WEATHER_TIMEOUT_MS = 8000;
const PHOTO_TIMEOUT_MS = 120_000;
/** Below this, gzip's own header costs about as much as it saves. */
const GZIP_FROM_CHARS = 500;

function packed(body) {
  const json = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (json.length < GZIP_FROM_CHARS) return { data: json, headers };
  // React Native gzips a text body that has this header by itself, and on Android drops the header from any other body.
  const data = globalThis.navigator?.product === 'ReactNative' ? json : gzipSync(strToU8(json), { mtime: 0 }).buffer;
  return { data, headers: { ...headers, 'Content-Encoding': 'gzip' } };
}

function toDataUri({ data, headers }) {
  const binary = Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join('');
  return `data:${headers['content-type']};base64,${btoa(binary)}`;
}

/**
 * The API module. Every call rejects with a Refusal, whose `offline` is true when our server did not answer.
 * @param {{ serverUrl: string, token?: string, timeout?: number }} server
 */
export function createApi(server) {
  const request = createRequest(server);
  const post = (url, data) => request({ method: 'POST', url, data });
  /** Someone else's JSON is no more an answer than their HTML. */
  const expecting = (field) => (answer) => (answer[field] ? answer : Promise.reject(unreachable()));

  return {
    login: (credentials) => post('/auth/login', credentials).then(expecting('token')),
    register: (registration) => post('/auth/register', registration).then(expecting('token')),
    accept: (acceptance) => post('/auth/accept', acceptance).then(expecting('token')),
    invite: (invitation) => post('/invites', invitation).then(expecting('code')),

    sync: (body) => request({ method: 'POST', url: '/sync', ...packed(body) }).then(expecting('server_time')),

    get: (path, params) => request({ url: path, params }),
    list: (resource, params) => request({ url: `/${resource}`, params }).then(expecting('data')),
    create: (resource, body) => post(`/${resource}`, body),
    update: (resource, id, changes) => request({ method: 'PATCH', url: `/${resource}/${id}`, data: changes }),

    weather: (farm_id) =>
      request({ url: '/weather', params: { farm_id }, timeout: WEATHER_TIMEOUT_MS }).then(expecting('at')),

    /** The text of a report's CSV file, with the byte order mark that Excel needs and most decoders take off. */
    async csv(name, params) {
      const { data } = await request({ url: `/reports/${name}`, params: { ...params, format: 'csv' }, file: 'text' });
      return data.replace(/^\uFEFF?/, '\uFEFF');
    },

    uploadPhoto(observationId, photo) {
      const data = new FormData();
      data.append('photo', photo);
      const url = `/scout-observations/${observationId}/photo`;
      const headers = { 'Content-Type': 'multipart/form-data' };
      return request({ method: 'POST', url, data, headers, timeout: PHOTO_TIMEOUT_MS }).then(expecting('photo_path'));
    },

    /** A stored photo as a `data:` URI, since an image tag cannot send the token. */
    photo: (photoPath) =>
      request({ url: photoPath.replace(/^\/api/, ''), file: 'arraybuffer', timeout: PHOTO_TIMEOUT_MS }).then(toDataUri),
  };
}
