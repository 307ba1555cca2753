import type { BleCentral, GattConnection } from '@eavelight/mesh';
import type { Socket } from 'socket.io';

import type { ClientEvents, RadioRequests, RadioResult, ServerEvents } from '../client/protocol';
import type { Simulator } from '../simulator';
import { getErrorMessage } from './getErrorMessage';

type RadioSocket = Socket<ClientEvents, ServerEvents>;

function createRequestHandlers(socket: RadioSocket, central: BleCentral): RadioRequests {
  const scanStoppers = new Map<number, () => void>();
  const connections = new Map<number, GattConnection>();
  const connectingHandles = new Set<number>();

  async function releaseHandle(handle: number): Promise<void> {
    scanStoppers.get(handle)?.();
    scanStoppers.delete(handle);
    connectingHandles.delete(handle);
    await connections.get(handle)?.disconnect();
    connections.delete(handle);
  }

  function endHandle(handle: number, reason: string): void {
    socket.emit('ended', handle, reason);
    void releaseHandle(handle);
  }

  socket.on('disconnect', () => {
    for (const handle of [...scanStoppers.keys(), ...connections.keys()]) void releaseHandle(handle);
  });

  return {
    getState: () => central.getState(),
    requestPermission: () => central.requestPermission(),
    startScan(handle) {
      const stopScan = central.startScan(
        (advertisement) => {
          const serviceData = Array.from(advertisement.serviceData);
          socket.emit('advertisement', handle, { ...advertisement, serviceData });
        },
        (error) => endHandle(handle, error.message),
      );
      scanStoppers.set(handle, stopScan);
    },
    async connect(handle, peripheralId, service, refreshGatt) {
      connectingHandles.add(handle);
      const connection = await central.connect(peripheralId, {
        service,
        refreshGatt,
        onNotification: (value) => socket.emit('notification', handle, Array.from(value)),
        onDisconnect: () => endHandle(handle, `Peripheral ${peripheralId} disconnected`),
      });
      connections.set(handle, connection);
      // A client that has timed out releases the handle before its connection exists.
      if (!connectingHandles.delete(handle) || socket.disconnected) await releaseHandle(handle);
      return connection.mtu;
    },
    async write(handle, value) {
      const connection = connections.get(handle);
      if (!connection) throw new Error(`Connection ${handle} is closed`);
      await connection.write(new Uint8Array(value));
    },
    release: releaseHandle,
  };
}

async function handleRequest(handlers: RadioRequests, method: keyof RadioRequests, parameters: unknown[]): Promise<RadioResult<unknown>> {
  try {
    return { value: await Reflect.apply(handlers[method], handlers, parameters) };
  } catch (error) {
    return { error: getErrorMessage(error) };
  }
}

/** Serves the shared clock, and the central that the client named, on `socket`. */
export function serveRadio(socket: RadioSocket, simulator: Simulator): void {
  const central = simulator.createCentral(String(socket.handshake.auth.centralName));
  const handlers = createRequestHandlers(socket, central);
  socket.on('request', (method, parameters, acknowledge) => {
    void handleRequest(handlers, method, parameters).then(acknowledge);
  });

  const sendTime = (): void => void socket.emit('time', simulator.getTime());
  socket.on('disconnect', simulator.clock.subscribeToAdjustments(sendTime));
  socket.on('disconnect', central.subscribeToState((state) => socket.emit('state', state)));
  sendTime();
  void central.getState().then((state) => socket.emit('state', state));
}
