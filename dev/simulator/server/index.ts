import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { Server } from 'socket.io';

import type { ClientEvents, ServerEvents } from '../client/protocol';
import { createSimulator, type Simulator } from '../simulator';
import type { SimulatorOptions } from '../types';
import { createControlRoutes } from './controlRoutes';
import { createPageRoutes } from './pageRoutes';
import { serveRadio } from './radioSocket';
import { loadState, startSavingState } from './stateFile';

export interface SimulatorServerOptions extends Omit<SimulatorOptions, 'state'> {
  /** 0 selects a free port. */
  port: number;
  host?: string;
  /** The development API server whose mail the page lists. */
  apiUrl?: string;
  stateFile?: string;
}

export interface SimulatorServer {
  url: string;
  simulator: Simulator;
  close: () => Promise<void>;
}

export async function startSimulatorServer({ port, host = '127.0.0.1', apiUrl, stateFile, ...options }: SimulatorServerOptions): Promise<SimulatorServer> {
  const state = stateFile === undefined ? undefined : loadState(stateFile);
  // A constant seed would generate the UUIDs of the restored devices again.
  const simulator = createSimulator({ seed: randomInt(2 ** 31), ...options, state });
  const httpServer = createServer(express().use(createControlRoutes(simulator), createPageRoutes(apiUrl)));
  const socketServer = new Server<ClientEvents, ServerEvents>(httpServer, { serveClient: false, transports: ['websocket'] });
  socketServer.on('connection', (socket) => serveRadio(socket, simulator));

  await once(httpServer.listen(port, host), 'listening');
  const stopSaving = stateFile === undefined ? undefined : startSavingState(stateFile, simulator);
  return {
    url: `http://${host}:${(httpServer.address() as AddressInfo).port}`,
    simulator,
    async close() {
      simulator.dispose();
      stopSaving?.();
      const closing = socketServer.close();
      httpServer.closeAllConnections();
      await closing;
    },
  };
}
