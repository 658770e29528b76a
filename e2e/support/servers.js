import { once } from 'node:events';
import http from 'node:http';
import { spawnServer } from '../../backend/test/support/process.js';

/** A proxy that sends each request to the next of two servers. */
async function alternatingServers(env) {
  const servers = await Promise.all([0, 1].map(() => spawnServer({ ...env, PORT: '0' })));
  let turn = 0;
  const proxy = http.createServer((request, response) => {
    const { url } = servers[(turn += 1) % servers.length];
    const onward = http.request(url + request.url, { method: request.method, headers: request.headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(onward.on('error', () => response.destroy()));
  });
  proxy.keepAliveTimeout = 0;
  await once(proxy.listen(Number(env.PORT), '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    async stop() {
      proxy.close().closeAllConnections();
      await Promise.all(servers.map((server) => server.stop()));
    },
  };
}

/** One server on SQLite; on PostgreSQL, two that share the database and data folder. */
export const startServers = (env) => (env.DATABASE_URL ? alternatingServers(env) : spawnServer(env));
