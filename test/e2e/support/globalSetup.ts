import { startApiProcess } from '../../../dev/runner/apiProcess';
import { buildConsole } from './buildConsole';
import { serveApp } from './serveApp';

/** Starts the real server, and serves the app and the console. */
export default async function startServers() {
  const app = await serveApp();
  process.env.E2E_APP_URL = app.url;
  const removeConsole = await buildConsole();
  const api = await startApiProcess(['--port', '0', '--temporary-database'], console.log);
  process.env.E2E_API_URL = api.url;
  return async () => {
    await api.stop();
    await removeConsole();
    await app.stop();
  };
}
