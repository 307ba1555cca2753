import type { Clock } from '@eavelight/core';
import type { BleCentral } from '@eavelight/mesh';
import { io, type Socket } from 'socket.io-client';

import { SimulatedClock } from '../environment/simulatedClock';
import type { ClientEvents, ServerEvents } from './protocol';
import { RemoteCentral } from './remoteCentral';

/** A smaller difference is network latency, not an adjustment. */
const MIN_ADJUSTMENT_MS = 1_000;

export interface SimulatorConnection {
  central: BleCentral;
  clock: Clock;
  close: () => void;
}

/** Connects to the simulator process at `url`, and reconnects until `close` is called. */
export function connectToSimulator(url: string, centralName: string): SimulatorConnection {
  const socket: Socket<ServerEvents, ClientEvents> = io(url, {
    auth: { centralName },
    forceNew: true,
    transports: ['websocket'],
  });
  const clock = new SimulatedClock();
  socket.on('time', (time) => {
    if (Math.abs(time - clock.getTime()) >= MIN_ADJUSTMENT_MS) clock.setTime(time);
  });
  return { central: new RemoteCentral(socket), clock, close: () => void socket.close() };
}
