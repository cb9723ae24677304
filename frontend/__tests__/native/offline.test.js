import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { storage } from '../../offline/platform/storage';
import { watchDevice } from '../../offline/platform/wakeups';

test('Given AsyncStorage, when keys are set, sealed and removed, then they read back in the order asked', async () => {
  await storage.write({
    set: [
      ['a/1', 'one'],
      ['a/2', 'two'],
      ['b/1', 'other'],
    ],
  });
  await storage.write({ seal: { key: 'a/head', was: null, value: 'head' }, remove: ['a/1'] });

  expect((await storage.keys('a/')).sort()).toEqual(['a/2', 'a/head']);
  expect(await storage.read(['a/head', 'a/1', 'a/2'])).toEqual(['head', null, 'two']);
});

test('Given the radio and the app’s state, when they change, then the engine hears, and NetInfo calls nobody', () => {
  const events = { onConnected: jest.fn(), onForeground: jest.fn() };
  watchDevice(events);
  const [[settings]] = NetInfo.configure.mock.calls;
  expect([settings.reachabilityUrl, settings.reachabilityShouldRun()]).toEqual(['', false]);

  for (const isConnected of [true, false, true]) NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  for (const state of ['background', 'active']) AppState.addEventListener.mock.lastCall[1](state);
  expect(events.onConnected).toHaveBeenCalledTimes(1);
  expect(events.onForeground.mock.calls).toEqual([[false], [true]]);
});
