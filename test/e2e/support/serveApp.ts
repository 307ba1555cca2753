import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { ROOT_DIRECTORY } from '../../../dev/runner/childProcess';
import { listenOnLoopback } from '../../support/listenOnLoopback';

/** Serves a production export of the app for the browser, unless E2E_APP_URL names a running one. */
export async function serveApp() {
  if (process.env.E2E_APP_URL) {
    return { url: process.env.E2E_APP_URL, stop: () => Promise.resolve() };
  }
  const outputDirectory = await mkdtemp(join(tmpdir(), 'eavelight-e2e-'));
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...exportArguments],
    {
      cwd: join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const server = createServer(express().use(express.static(outputDirectory)));
  return {
    url: await listenOnLoopback(server),
    stop: async () => {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
