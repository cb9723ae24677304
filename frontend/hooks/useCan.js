import { canWrite } from '../../valueobjects/index.js';
import { useSession } from './useSession';

/** `can(resource, verb?)`: whether the signed-in role may write it. */
export function useCan() {
  const { role } = useSession();
  return (resource, verb) => canWrite(role, resource, verb);
}
