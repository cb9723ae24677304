import { engine } from './engine';
import { useEngineParts } from './useEngine';

const { signIn, register, accept, signOut, setServerUrl } = engine;

/**
 * Who is signed in. `signIn`, `register` and `accept` take the API's bodies, and throw a Refusal. `signOut` first sends
 * what it can; what is unsent stays for this user's return. `expired` is true when the server ended the last sign-in.
 * @returns {{ status: 'loading'|'signedOut'|'signedIn', user?: { id: string, email: string }, role?: string,
 *   company?: object, expired: boolean, serverUrl: string|null, signIn: Function, register: Function,
 *   accept: Function, signOut: Function, setServerUrl: Function }}
 */
export function useSession() {
  return useEngineParts((current) => {
    const { status, expired, serverUrl } = engine;
    const store = status === 'signedIn' ? current.store : null;
    const { user, role, company } = store?.signIn ?? {};
    const who = { user, role, company: store?.view.get('company', company.id) ?? company };
    return { status, expired, serverUrl, ...who, signIn, register, accept, signOut, setServerUrl };
  });
}
