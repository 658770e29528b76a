import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phonePrograms } from '../../scripts/phonePrograms.js';

test('`npm run phone` lets the bundler name the Expo account, and guesses no address for the server', () => {
  const [server, bundler] = phonePrograms({ port: '4100', serveArgs: [] });
  assert.deepEqual([server.env.HOST, server.env.PORT], ['0.0.0.0', '4100']);
  assert.deepEqual(bundler.env, { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_PORT: '4100' });
});
