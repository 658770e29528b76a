import { toolPath } from './shell.js';

/**
 * The two programs of `npm run phone`, each as `{ args, options, env }`. The bundler must not be told to stay offline:
 * it would then name no Expo account, and an iPhone would refuse the project. It is given only the server's port,
 * since the app finds the server at the address that the QR code had.
 */
export const phonePrograms = ({ port, serveArgs }) => [
  {
    args: ['backend/cli.js', 'serve', ...serveArgs],
    options: { stdio: ['ignore', 'inherit', 'inherit'] },
    env: { HOST: '0.0.0.0', PORT: port, LOG_LEVEL: 'warn' },
  },
  {
    args: [toolPath('expo', 'expo'), 'start', '--lan', '--go'],
    options: { stdio: 'inherit', cwd: 'mobile' },
    env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_PORT: port },
  },
];
