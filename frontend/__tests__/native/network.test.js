// The API module on axios and React Native's own XMLHttpRequest, down to what the system is handed.
import { DeviceEventEmitter } from 'react-native';
import system from 'react-native/Libraries/Network/NativeNetworkingAndroid';

jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({
  __esModule: true,
  default: { sendRequest: jest.fn(), abortRequest: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() },
}));

require('react-native/Libraries/Core/setUpNavigator');
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
const { createApi } = require('../../proxies/api.proxy.js');

const api = createApi({ serverUrl: 'https://farm.test', token: 'token' });
const SYNCED = '{"server_time":"2027-01-06T06:00:00.000Z"}';

const onRequest = (answer) =>
  system.sendRequest.mockImplementation((_method, _url, id) => void Promise.resolve(id).then(answer));

const answerWith = (body, type = 'application/json') =>
  onRequest((id) => {
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, 200, { 'content-type': type }, '']);
    DeviceEventEmitter.emit('didReceiveNetworkData', [id, body]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null]);
  });

function lastRequest() {
  const [, url, , headers, body, , , timeout] = system.sendRequest.mock.lastCall;
  return { url, headers: Object.fromEntries(headers), body, timeout };
}

afterEach(() => jest.useRealTimers());

test('Given a large sync, when it is sent, then it is handed over as text for the system to gzip', async () => {
  const body = { cursor: null, writes: Array(50).fill({ path: '/harvests' }) };
  answerWith(SYNCED);
  await api.sync(body);

  expect(lastRequest()).toEqual({
    url: 'https://farm.test/api/sync',
    headers: { authorization: 'Bearer token', 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: expect.objectContaining({ string: JSON.stringify(body) }),
    timeout: 15_000,
  });
});

test('Given a kept photo, when it is uploaded, then the system reads the file and chooses the boundary', async () => {
  answerWith('{"photo_path":"/api/photo"}');
  await api.uploadPhoto('seen', { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' });

  const { headers, body } = lastRequest();
  expect(headers).toEqual({ authorization: 'Bearer token' });
  expect(body.formData).toMatchObject([{ fieldName: 'photo', uri: 'file:///photo.jpg' }]);
});

test('Given a stored photo, when it is fetched, then its bytes become a data URI', async () => {
  answerWith('/9j/4A==', 'image/jpeg');

  expect(await api.photo('/api/photo')).toBe('data:image/jpeg;base64,/9j/4A==');
});

test.each([
  ['takes off', 'Rosé'],
  ['leaves on', '\uFEFFRosé'],
])('Given a system that %s the byte order mark, when a CSV is fetched, then it has one', async (_, text) => {
  answerWith(text, 'text/csv');

  expect(await api.csv('grading', {})).toBe('\uFEFFRosé');
});

test.each([
  [15_000, true],
  [200, false],
])(
  'Given Android, which flags no timeout, when a call fails after %i ms, then timedOut is %s',
  async (ms, timedOut) => {
    jest.useFakeTimers();
    onRequest((id) => {
      jest.advanceTimersByTime(ms);
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'failed']);
    });

    await expect(api.sync({ cursor: null, writes: [] })).rejects.toMatchObject({ offline: true, timedOut });
  },
);
