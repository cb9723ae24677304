// The whole app as Android runs it, against the real server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import axios from 'axios';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { engine } from '../../hooks/engine';

export const APP = join(__dirname, '../../app');
export const TABLET = { width: 1280, height: 800 };
export const PHONE = { width: 390, height: 844 };

let inFlight = 0;

/** Stands in for the system's networking, which gzips a body that is marked so. */
async function sendByNode(config) {
  inFlight += 1;
  try {
    const headers = config.headers.toJSON();
    const sent = request(axios.getUri(config), { method: config.method, headers, agent: false });
    const [answer] = await once(
      sent.end(headers['Content-Encoding'] ? gzipSync(config.data) : config.data),
      'response',
    );
    return { status: answer.statusCode, headers: answer.headers, data: await text(answer) };
  } finally {
    inFlight -= 1;
  }
}

/** Runs the demo for the tests of one file, and points the app at it. */
export function sampleFarmForFile(days) {
  let demo;
  beforeAll(async () => {
    demo = spawn(process.execPath, [join(APP, '../../demo/demo.js'), `--days=${days}`], {
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const url = await new Promise((resolve, reject) => {
      demo.stdout.on('data', (said) => /running at (\S+)\./.test(said) && resolve(/http:[/\d.:]+\d/.exec(said)[0]));
      demo.on('exit', () => reject(new Error('The demo stopped.')));
    });
    require('react-native/Libraries/Core/setUpNavigator');
    axios.defaults.adapter = sendByNode;
    engine.setForeground(false);
    await engine.setServerUrl(url);
  });
  afterAll(async () => {
    await engine.signOut();
    demo.kill();
    await once(demo, 'exit');
  });
}

export async function signInAs(role) {
  await engine.signIn({ email: `${role}@example.com`, password: 'sample-farm' });
  await engine.user.sync.now();
}

/** Does something, and waits until the app has stopped asking the server. Each answer may lead to another question. */
export async function settled(action = () => {}) {
  await act(async () => void action());
  for (let quiet = 0; quiet < 2;) {
    quiet = inFlight ? 0 : quiet + 1;
    await act(async () => {
      do await sleep(20);
      while (inFlight);
    });
  }
}

/** Starts the app at an address. `renderRouter` would stop the clock, while the server's runs on. */
export async function open(address, size = TABLET) {
  Dimensions.set({ window: { ...size, scale: 1, fontScale: 1 } });
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext(APP)} location={address} />);
  await settled();
}

export const currentPath = () => store.getRouteInfo().pathname;

/** Presses the last control of that name, which is a dialog's when one is open. */
export function press(name, role = 'button') {
  const control = screen.getAllByRole(role, { name }).at(-1);
  return settled(() => fireEvent.press(control));
}
