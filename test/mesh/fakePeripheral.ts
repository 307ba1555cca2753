import { ProxyReassembler, segmentProxyPdu } from '@eavelight/mesh';

/** A `BleCentral` with one peripheral, which passes each complete proxy PDU to `onPdu`. */
export function createFakePeripheral({ mtu = 69, onPdu, onConnect }) {
  let connectOptions;
  const peripheral = {
    isConnected: false,
    notify(pdu) {
      for (const value of segmentProxyPdu(pdu, mtu)) connectOptions.onNotification(value);
    },
    dropConnection() {
      peripheral.isConnected = false;
      connectOptions.onDisconnect();
    },
    write: jest.fn(async (value) => {
      if (value.length > mtu - 3) throw new Error(`${value.length} bytes exceed MTU ${mtu}.`);
      const pdu = reassembler.receive(value);
      if (pdu) onPdu?.(pdu);
    }),
    connect: jest.fn(async (_peripheralId, options) => {
      connectOptions = options;
      peripheral.isConnected = true;
      onConnect?.();
      const disconnect = async () => {
        peripheral.isConnected = false;
      };
      return { mtu, write: peripheral.write, disconnect };
    }),
  };
  const reassembler = new ProxyReassembler(peripheral.dropConnection);
  return peripheral;
}

/** Runs all fake timers, and returns the value of `promise` or the `code` of its error. */
export async function settlePromise(promise) {
  const outcome = promise.catch((error) => error.code ?? error);
  await jest.runAllTimersAsync();
  return outcome;
}
