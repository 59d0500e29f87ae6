/** Calls the API to arrange or check data. Each method gives the answer's body, and throws unless it is a 2xx. */
export function apiClient(url, token) {
    const call = (method) => async (path, body) => {
        const json = body !== undefined && !(body instanceof FormData);
        const response = await fetch(url + path, {
            method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(json && { 'content-type': 'application/json' }),
            },
            body: json ? JSON.stringify(body) : body,
        });
        const text = await response.text();
        if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
        return text ? JSON.parse(text) : undefined;
    };
    return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

/** Signs in on the stand-in, and gives an API client with its `token` and `user`. A new account gets the name and roles. */
export async function signIn(url, email, { displayName = 'Sample Hunter', roles = ['hunter'] } = {}) {
    const anyone = apiClient(url);
    await anyone.post('/auth/code', { email });
    let session = await anyone.post('/auth/verify', { email, code: '000000' });
    if (session.user.roles.length === 0)
        session = await apiClient(url, session.token).patch('/me', { displayName, roles });
    return { ...apiClient(url, session.token), ...session };
}

/** What the app keeps in its secure store for this signed-in account. */
export async function storedSession(url, { token, user }) {
    const { headers } = await fetch(`${url}/health`);
    const clockOffset = Number(headers.get('x-server-time')) - Date.now();
    return { name: 'packstring.session', value: JSON.stringify({ token, user, clockOffset }) };
}
