import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { startApiProcess } from '../../../dev/runner/apiProcess';
import { ROOT_DIRECTORY } from '../../../dev/runner/childProcess';
import { listenOnLoopback } from '../../support/listenOnLoopback';
import { buildConsole } from './buildConsole';

async function serveAppExport() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'eavelight-e2e-'));
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const server = createServer(express().use(express.static(outputDirectory)));
  process.env.E2E_APP_URL = await listenOnLoopback(server);
  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}

/** Starts the real server, and serves the app unless E2E_APP_URL names a running preview. */
export default async function startServers() {
  const stopApp = process.env.E2E_APP_URL ? null : await serveAppExport();
  const removeConsole = await buildConsole();
  const api = await startApiProcess(['--port', '0', '--temporary-database'], console.log);
  process.env.E2E_API_URL = api.url;
  return async () => {
    await api.stop();
    await removeConsole();
    await stopApp?.();
  };
}
