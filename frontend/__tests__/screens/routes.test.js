import { readdirSync } from 'node:fs';
import { fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, StyleSheet } from 'react-native';
import { REPORTS } from '../../../valueobjects/index.js';
import { Dialog } from '../../components';
import { engine } from '../../hooks/engine';
import { isForVisitors } from '../../utils/modules';
import { SETUP_LISTS } from '../../utils/setupLists';
import { APP, currentPath, open, PHONE, press, sampleFarmForFile, settled, signInAs, TABLET } from '../support/app';

const NO_SUCH_ID = '0193a000-0000-7000-8000-00000000dead';

/** The resource behind each `:id`. A new route with an id fails here until it is listed. */
const RESOURCE_AT = {
  '/customers': 'customers',
  '/finance/budgets': 'budgets',
  '/finance/expenses': 'expenses',
  '/finance/purchases': 'purchase-orders',
  '/grading': 'grading-sessions',
  '/invoices': 'invoices',
  '/orders': 'orders',
  '/payroll/employees': 'employees',
  '/payroll/runs': 'pay-runs',
  '/plantings': 'plantings',
  '/scouting': 'scout-observations',
  '/setup/users': 'users',
  '/spraying': 'applications',
  '/stock': 'graded-stock',
  '/stores': 'items',
  '/stores/purchases': 'purchase-orders',
  '/stores/suppliers': 'suppliers',
  '/sync': null,
  ...Object.fromEntries(Object.keys(SETUP_LISTS).map((list) => [`/setup/${list}`, list])),
};
const QUERIES = { '/invoices/new': ['order_id', 'orders'], '/scouting/bed': ['block_id', 'blocks'] };

const spread = (path, part, values) => (path.includes(part) ? values.map((value) => path.replace(part, value)) : path);

const ROUTES = readdirSync(APP, { recursive: true })
  .filter((file) => file.endsWith('.js') && !/^[_+]/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/(\/index)?\.js$/, '').replace(/\[(\w+)]/g, ':$1') || '/')
  .flatMap((path) => spread(path, ':list', Object.keys(SETUP_LISTS)))
  .flatMap((path) => spread(path, ':name', Object.keys(REPORTS)));
const forVisitors = (route) => isForVisitors(route.slice(1));

/** One address for each status that the route's records are in, or one of a record that is not there. */
async function addressesOf(route) {
  const [parameter, resource] = QUERIES[route] ?? [null, RESOURCE_AT[route.split('/:id')[0]]];
  if (!parameter && !route.includes(':id')) return [route];
  expect(resource).not.toBeUndefined();
  const { data } = resource ? await engine.user.api.list(resource) : { data: [] };
  const ids = data.length ? [...new Map(data.map(({ id, status }) => [status, id])).values()] : [NO_SUCH_ID];
  return ids.map((id) => (parameter ? `${route}?${parameter}=${id}` : route.replace(':id', id)));
}

/** What browsers forgive and a tablet does not. It takes a node of `screen.toJSON()`. */
function faultsIn({ type, props, children }) {
  const flags = { ...props.accessibilityState, editable: props.editable, multiline: props.multiline };
  const style = StyleSheet.flatten(props.style) ?? {};
  return [
    ...Object.entries(flags).map(([name, value]) => typeof (value ?? false) !== 'boolean' && `${name} is "${value}"`),
    type === 'RCTScrollView' && 'overflow' in style && style.overflow !== 'scroll' && 'a list that cannot scroll',
    props.testID === 'crash' && `a crash: ${children}`,
    ...(children ?? []).flatMap((child) =>
      typeof child === 'string' ? !/Text|TSpan/.test(type) && `"${child}" outside a Text` : faultsIn(child),
    ),
  ].filter(Boolean);
}

async function expectSound() {
  for (const chart of screen.queryAllByTestId('chart')) {
    await settled(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 600 } } }));
  }
  expect([screen.toJSON()].flat().flatMap(faultsIn)).toEqual([]);
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
}

async function expectToShow(address, size) {
  await open(address, size);
  expect(currentPath()).toBe(address.split('?')[0]);
  await expectSound();
  for (let index = 1; index < screen.queryAllByRole('tab').length; index += 1) {
    const tab = screen.getAllByRole('tab')[index];
    await settled(() => fireEvent.press(tab));
    await expectSound();
  }
  screen.unmount();
}

sampleFarmForFile(7);

beforeEach(() => ['error', 'warn'].forEach((level) => jest.spyOn(console, level).mockClear().mockImplementation()));

test.each(ROUTES.filter(forVisitors))('Given a visitor, when %s opens, then nothing fails or warns', (route) =>
  expectToShow(route, TABLET),
);

describe('Given the sample farm', () => {
  beforeAll(() => signInAs('admin'));

  test.each([
    ['/grading/sessions', 'Open a session'],
    ['/orders/:id', 'Airway bill and carrier'],
    ['/plantings/:id', 'Change stage'],
    ['/setup/users', 'Invite user'],
    ['/spraying', 'Weather reading'],
    ['/stock/:id', 'Correct stock'],
    ['/stores/:id', 'Issue'],
  ])("when %s opens its dialog %s, then nothing fails or warns, and Android's Back closes it", async (route, name) => {
    const onBack = jest.spyOn(BackHandler, 'addEventListener');
    const dialogs = () => screen.UNSAFE_queryAllByType(Dialog);
    await open((await addressesOf(route))[0]);
    await press(name);
    await expectSound();
    expect(dialogs()).toHaveLength(1);

    await settled(onBack.mock.lastCall[1]);
    expect(dialogs()).toHaveLength(0);
  });
});

async function registerCompany() {
  const account = { email: 'new@example.com', password: 'long enough' };
  await engine.register({ ...account, company: { name: 'New Roses' }, farm: { name: 'First farm' } });
  await engine.user.sync.now();
}

describe.each([
  ['the sample farm on a tablet', () => signInAs('admin'), TABLET],
  ['an empty company on a phone', registerCompany, PHONE],
])('Given %s', (_name, enter, size) => {
  beforeAll(enter);

  test.each(ROUTES.filter((route) => !forVisitors(route)))(
    'when %s opens, then nothing fails or warns on any of its tabs',
    async (route) => {
      for (const address of await addressesOf(route)) await expectToShow(address, size);
    },
  );
});
