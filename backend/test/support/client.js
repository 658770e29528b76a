import assert from 'node:assert/strict';
import supertest from 'supertest';

const METHODS = ['get', 'post', 'patch', 'put', 'delete'];

/**
 * Calls the API as one caller. `client.post(path, body)` gives the reply's data and fails unless it succeeded;
 * `client.raw.post(path, body)` gives supertest's request, for refusals, headers and uploads. A GET's body is its query.
 */
export function apiClient(url, token) {
  const client = { token, raw: {} };
  for (const method of METHODS) {
    client.raw[method] = (path, body) => {
      const request = supertest(url)[method](`/api${path}`);
      if (token) request.set('Authorization', `Bearer ${token}`);
      return method === 'get' ? request.query(body ?? {}) : request.send(body);
    };
    client[method] = async (path, body) => {
      const reply = await client.raw[method](path, body);
      assert.ok(reply.body.success, `${method} ${path} gave ${reply.status}: ${reply.body.message}`);
      return reply.body.data;
    };
  }
  return client;
}
