import { RESOURCES } from './catalogue.js';
import { REPORTS } from './reports.js';

const allows = (roles, role) => role === 'admin' || roles.includes(role);

export const canRead = (role, name) => allows(RESOURCES[name].readers, role);

export const canReadReport = (role, name) => allows(REPORTS[name].readers, role);

/** @param {string} [verb] `create`, `update`, `delete` or an action; without one, whether the role writes it at all */
export function canWrite(role, name, verb) {
  const { writers, verbs, actions } = RESOURCES[name];
  if (actions[verb]) return allows(actions[verb].roles, role);
  return (verb ? verbs.includes(verb) : verbs.length > 0) && allows(writers, role);
}
