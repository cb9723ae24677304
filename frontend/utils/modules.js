import { canRead, canWrite } from '../../valueobjects/index.js';

/**
 * The app's modules, in the order of the home screen. Whoever may read a module's `resource` sees it, and whoever
 * may write it has the module among their own. One without a resource is for everyone, and nobody's own.
 */
export const MODULES = [
  { path: '/harvest', title: 'Harvest', icon: 'cut', resource: 'harvests' },
  { path: '/grading', title: 'Grading', icon: 'keypad', resource: 'grade-counts' },
  { path: '/stock', title: 'Stock', icon: 'snow', resource: 'graded-adjustments' },
  { path: '/orders', title: 'Orders', icon: 'airplane', resource: 'orders' },
  { path: '/plantings', title: 'Plantings', icon: 'leaf', resource: 'plantings' },
  { path: '/rejects', title: 'Rejects', icon: 'trending-down', resource: 'reject-counts' },
  { path: '/customers', title: 'Customers', icon: 'people', resource: 'customers' },
  { path: '/invoices', title: 'Invoices', icon: 'receipt', resource: 'invoices' },
  { path: '/scouting', title: 'Scouting', icon: 'bug', resource: 'scout-observations' },
  { path: '/spraying', title: 'Spraying', icon: 'water', resource: 'applications' },
  { path: '/compliance', title: 'Compliance', icon: 'shield-checkmark', resource: 'applications' },
  { path: '/stores', title: 'Stores', icon: 'cube', resource: 'items' },
  { path: '/finance', title: 'Finance', icon: 'wallet', resource: 'expenses' },
  { path: '/payroll', title: 'Payroll', icon: 'cash', resource: 'pay-runs' },
  { path: '/reports', title: 'Reports', icon: 'bar-chart' },
  { path: '/setup', title: 'Set-up', icon: 'settings', resource: 'farms' },
  { path: '/sync', title: 'Sync', icon: 'sync', inFooter: true },
];

/** Pages that fewer roles may open than the module that they lie in. */
const GUARDED_PAGES = [{ path: '/setup/users', title: 'Users', resource: 'users' }];

/** The guarded page or else the module that a path, or a route's name, lies in. */
export function moduleAt(path) {
  const within = `/${path.replace(/^\//, '')}/`;
  return [...GUARDED_PAGES, ...MODULES].find((module) => within.startsWith(`${module.path}/`));
}

export function canOpen(role, path) {
  const resource = moduleAt(path)?.resource;
  return !resource || canRead(role, resource);
}

/** The modules that a role sees. `own` are the first four that it works in, which for an admin are the core job. */
export function modulesFor(role) {
  const seen = MODULES.filter(({ path, inFooter }) => !inFooter && canOpen(role, path));
  const own = seen.filter(({ resource }) => resource && canWrite(role, resource)).slice(0, 4);
  return { own, others: seen.filter((module) => !own.includes(module)) };
}

/** Whether a route is one of those that are shown while nobody is signed in. */
export const isForVisitors = (routeName) => ['sign-in', 'register', 'accept'].includes(routeName);
