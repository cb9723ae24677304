/** @typedef {(path: string, body?: object, method?: string) => Promise<object>} Api A refusal throws. */

/** @returns {Api} */
export const apiAt =
  (url, token) =>
  async (path, body, method = body ? 'POST' : 'GET') => {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { 'Accept-Encoding': 'identity', ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path} gave ${response.status} ${await response.text()}`);
    return response.json();
  };
