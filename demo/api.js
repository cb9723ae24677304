/** @typedef {(path: string, body?: object) => Promise<object>} Api A GET, or a POST with a body. A refusal throws. */

/** @returns {Api} */
export const apiAt = (url, token) => async (path, body) => {
  const response = await fetch(`${url}/api${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Accept-Encoding': 'identity', ...(token && { Authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path} gave ${response.status} ${await response.text()}`);
  return response.json();
};
