// Where everything lives in storage. Queue and cache belong to one user of one server.
const ROOT = 'flower-farm/';

export const SERVER_URL_KEY = `${ROOT}server-url`;
/** In the keychain, whose keys cannot hold a slash. */
export const SIGN_IN_KEY = 'flower-farm.sign-in';

const serverPrefix = (serverUrl) => `${ROOT}${encodeURIComponent(serverUrl)}/`;

export const clockKey = (serverUrl) => `${serverPrefix(serverUrl)}clock`;
export const companyPrefix = ({ serverUrl, company }) => `${serverPrefix(serverUrl)}${company.id}/`;
export const userPrefix = (signIn, userId = signIn.user.id) => `${companyPrefix(signIn)}${userId}/`;

/** Deletes whatever can be fetched again, for every user but the one whose prefix is `except`. */
export async function clearCaches(storage, except) {
  const keys = (await storage.keys(ROOT)).filter(
    (key) => /\/(cache|reports)\//.test(key) && !(except && key.startsWith(except)),
  );
  await storage.write({ remove: keys });
}
