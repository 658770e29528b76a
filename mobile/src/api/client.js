import axios from 'axios';
import { i18n } from '../i18n';
import { translateRefusal } from '../i18n/refusals';
import { newId } from '../services/newId';
import { serverUrl } from '../services/serverAddress';
import { serverClock, setOffline, useConnection } from '../store/connection';
import { expireSession, setUser, useSession } from '../store/session';
import { createWriter } from './lostReplies';

export { serverUrl };

/** `status` is 0 when no reply came. `message` is fit to show, and `fields` has one for each bad field. */
export class RequestError extends Error {
  constructor(status, { code, message, data } = {}) {
    super(message ?? i18n.t(status === 0 ? 'common.needsConnection' : 'common.unexpected'));
    Object.assign(this, { status, code, data, fields: data?.fields, offline: status === 0 });
  }
}

const http = axios.create({ baseURL: `${serverUrl}/api`, timeout: 15_000, validateStatus: null });

/** Sends an axios request with this token. Gives `{ status, data, etag, serverTime }`, or throws a RequestError. */
export async function sendAs(token, { headers, ...config }) {
  if (serverUrl === null) throw new RequestError(0, { message: i18n.t('auth.noServer') });
  // For what the server writes for this reader, such as a reel's captions. Its messages stay English.
  const own = { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) };
  const reply = await http.request({ ...config, headers: { ...headers, ...own } }).catch((error) => {
    if (axios.isCancel(error)) throw error;
    return null;
  });
  // A reply without our header is a captive portal's or a proxy's, and says nothing about the request.
  const serverTime = Number(reply?.headers['server-time']);
  const ours = Boolean(serverTime) || typeof reply?.data?.success === 'boolean';
  setOffline(!ours && !(reply?.status >= 500));
  if (!ours) throw new RequestError(reply?.status >= 500 ? reply.status : 0);

  serverClock.learn(serverTime);
  if (reply.status === 401 && token) expireSession(token);
  if (reply.status >= 400) throw new RequestError(reply.status, translateRefusal(reply.data));
  const data = config.responseType ? reply.data : reply.data?.data;
  return { status: reply.status, data, etag: reply.headers.etag, serverTime };
}

async function call(config) {
  const { token, user: asker } = useSession.getState();
  const { data } = await sendAs(token, config);
  // Callers store replies for whoever is signed in, so a slow one must not reach the next account on this phone.
  const { user } = useSession.getState();
  if (asker && user && user.id !== asker.id) throw new RequestError(401);
  return data;
}

const SETTLE_TIMEOUT_MS = 8000;

const writeOnce = createWriter({
  send: call,
  settle: (key) => call({ method: 'post', url: `/requests/${key}/settle`, timeout: SETTLE_TIMEOUT_MS }),
  newKey: newId,
  isOffline: () => useConnection.getState().offline,
  refusal: (code, status) => new RequestError(status, { code, message: i18n.t(`sending.${code}`) }),
});

export const refreshUser = async () => setUser(await call({ method: 'get', url: '/me' }));

const write = (method) => async (url, data, config) => {
  try {
    return await writeOnce({ method, url, data, ...config }, useSession.getState().user?.id);
  } catch (error) {
    // The plan has ended since the phone last asked, and the screen that answers this refusal must know.
    if (error.code === 'needs_plus') await refreshUser().catch(() => null);
    throw error;
  }
};

/**
 * Calls as the signed-in user, giving the reply's `data`. A write whose reply is lost finds out what happened
 * (see lostReplies.js). `send` is for the calls of which the server keeps no reply: a question asked by POST,
 * an upload, or one that takes a password.
 */
export const api = {
  get: (url, params, config) => call({ method: 'get', url, params, ...config }),
  send: (method, url, data, config) => call({ method, url, data, ...config }),
  post: write('post'),
  put: write('put'),
  patch: write('patch'),
  delete: write('delete'),
};
