import { settlePromise } from '../../../../test/mesh/fakePeripheral';
import { APPLICATION_KEY, DEVICE_KEY, IV_INDEX } from '../../../../test/mesh/samples';
import { bytesToHex, hexToBytes } from '../bytes';
import { ReplayList } from '../network/replayList';
import { decodeLowerTransportPdu, encodeLowerTransportPdu } from './lowerTransportPdu';
import { TransportLayer } from './transportLayer';
import { encryptAccessPayload } from './upperTransportPdu';

const APP_KEY_ADD = {
  src: 0x0003,
  dst: 0x1201,
  ttl: 4,
  key: DEVICE_KEY,
  payload: hexToBytes('0056341263964771734fbd76e3b40519d1d94a48'),
};
const SEGMENTS = ['8026ac01ee9dddfd2169326d23f3afdf', '8026ac21cfdc18c52fdef772e0e17308'];

function createEndpoint(address, { firstSeq = 0, isLost = () => false, ...limits }) {
  const endpoint = {
    peer: null,
    sentPdus: [],
    deliveredMessages: [],
    layer: new TransportLayer({
      ...limits,
      replayList: new ReplayList(),
      isLocalAddress: (dst) => dst === address,
      getAccessKeys: () => [APPLICATION_KEY, DEVICE_KEY],
    }),
    send: (message, signal) => endpoint.layer.send(message, endpoint.transmit, signal),
    transmit(buildMessage) {
      const index = endpoint.sentPdus.length;
      const message = buildMessage({ ivIndex: IV_INDEX, seq: firstSeq + index });
      endpoint.sentPdus.push(bytesToHex(message.transportPdu));
      if (!isLost(index)) setTimeout(() => endpoint.peer.receive(message), 30);
    },
    receive(message) {
      const accessMessage = endpoint.layer.receive(message, endpoint.transmit);
      if (accessMessage) endpoint.deliveredMessages.push(accessMessage);
    },
  };
  return endpoint;
}

function createEndpoints(senderOptions = {}, receiverOptions = {}) {
  const sender = createEndpoint(0x0003, { firstSeq: 0x3129ab, ...senderOptions });
  const receiver = createEndpoint(0x1201, receiverOptions);
  sender.peer = receiver;
  receiver.peer = sender;
  return { sender, receiver };
}

beforeEach(() => jest.useFakeTimers());

describe('sample data of Mesh Protocol 1.1', () => {
  it('8.3.6: segmented message under the device key', async () => {
    const { sender, receiver } = createEndpoints();
    expect(await settlePromise(sender.send(APP_KEY_ADD))).toBeUndefined();
    expect(sender.sentPdus).toEqual(SEGMENTS);
    expect(receiver.deliveredMessages).toEqual([APP_KEY_ADD]);
  });

  it('8.3.7: segment acknowledgment', () => {
    const acknowledgment = {
      type: 'acknowledgment',
      isOnBehalf: true,
      seqZero: 0x09ab,
      blockAck: 2,
    };
    expect(bytesToHex(encodeLowerTransportPdu(acknowledgment))).toBe('00a6ac00000002');
    expect(decodeLowerTransportPdu(hexToBytes('00a6ac00000002'), true)).toEqual(acknowledgment);
  });

  it('8.3.8: retransmission of the lost segment alone', async () => {
    const { sender, receiver } = createEndpoints({ isLost: (index) => index === 0 });
    await settlePromise(sender.send(APP_KEY_ADD));
    expect(sender.sentPdus).toEqual([...SEGMENTS, SEGMENTS[0]]);
    expect(receiver.sentPdus).toEqual(['0026ac00000002', '0026ac00000003']);
  });

  it('8.3.18: unsegmented message under the application key', async () => {
    const { sender, receiver } = createEndpoints({ firstSeq: 7 });
    const message = {
      src: 0x1201,
      dst: 0xffff,
      ttl: 3,
      key: APPLICATION_KEY,
      payload: hexToBytes('0400000000'),
    };
    await settlePromise(sender.send(message));
    expect(sender.sentPdus).toEqual(['665a8bde6d9106ea078a']);
    expect(receiver.deliveredMessages).toEqual([message]);
  });

  it('8.3.24: virtual address and 64-bit MIC', () => {
    const labelUuid = hexToBytes('f4a002c7fb1e4ca0a469a021de0db875');
    const context = {
      src: 0x1234,
      dst: 0x9736,
      seq: 0x07080d,
      ivIndex: IV_INDEX - 1,
      hasLongMic: true,
      labelUuid,
    };
    const upperPdu = encryptAccessPayload(hexToBytes('ea0a00576f726c64'), APPLICATION_KEY, context);
    expect(bytesToHex(upperPdu)).toBe('c3c51d8e476b28e3aa5001f31c01cea6');
  });
});

describe('segmented transfer', () => {
  it('delivers 32 segments with loss, across a SeqZero wraparound', async () => {
    const { sender, receiver } = createEndpoints({
      firstSeq: 0x1ff0,
      isLost: (index) => index % 3 === 0,
    });
    const message = {
      ...APP_KEY_ADD,
      payload: Uint8Array.from({ length: 380 }, (_, index) => index),
    };
    expect(await settlePromise(sender.send(message))).toBeUndefined();
    expect(receiver.deliveredMessages).toEqual([message]);
  });

  it('rejects a payload above 380 bytes', async () => {
    const { sender } = createEndpoints();
    await expect(sender.send({ ...APP_KEY_ADD, payload: new Uint8Array(381) })).rejects.toThrow(
      'received 381',
    );
  });

  it('repeats a lost acknowledgment without delivering twice', async () => {
    const { sender, receiver } = createEndpoints({}, { isLost: (index) => index === 0 });
    expect(await settlePromise(sender.send(APP_KEY_ADD))).toBeUndefined();
    expect(receiver.deliveredMessages).toHaveLength(1);
  });

  it('times out after four unacknowledged rounds', async () => {
    const { sender } = createEndpoints({ isLost: () => true });
    expect(await settlePromise(sender.send(APP_KEY_ADD))).toBe('transferTimeout');
    expect(sender.sentPdus).toHaveLength(8);
  });

  it.each([{ maxSegmentCount: 1 }, { maxReassemblyCount: 0 }])(
    'is rejected by a receiver with %j',
    async (limits) => {
      const { sender } = createEndpoints({}, limits);
      expect(await settlePromise(sender.send(APP_KEY_ADD))).toBe('transferRejected');
    },
  );

  it('sends to a group three times, unacknowledged', async () => {
    const { sender, receiver } = createEndpoints();
    await settlePromise(sender.send({ ...APP_KEY_ADD, dst: 0xc000, key: APPLICATION_KEY }));
    expect(sender.sentPdus).toHaveLength(6);
    expect(receiver.sentPdus).toEqual([]);
    expect(receiver.deliveredMessages).toHaveLength(1);
  });

  it('runs one transfer per destination at a time', async () => {
    const { sender, receiver } = createEndpoints();
    await settlePromise(Promise.all([sender.send(APP_KEY_ADD), sender.send(APP_KEY_ADD)]));
    expect(sender.sentPdus.slice(0, 2)).toEqual(SEGMENTS);
    expect(receiver.deliveredMessages).toHaveLength(2);
  });

  it('discards a message that is incomplete after 10 s', () => {
    const { receiver } = createEndpoints();
    SEGMENTS.forEach((segment, index) => {
      receiver.receive({
        ...APP_KEY_ADD,
        ivIndex: IV_INDEX,
        seq: 0x3129ab + index,
        transportPdu: hexToBytes(segment),
      });
      jest.advanceTimersByTime(10_000);
    });
    expect(receiver.deliveredMessages).toEqual([]);
  });

  it('fails if the IV index changes between segments', async () => {
    const { sender } = createEndpoints();
    let ivIndex = 0;
    const transfer = sender.layer.send(APP_KEY_ADD, (buildMessage) =>
      buildMessage({ ivIndex: ivIndex++, seq: 0 }),
    );
    await expect(transfer).rejects.toThrow('expired during the transfer');
  });

  it('stops at a reset', async () => {
    const { sender } = createEndpoints({ isLost: () => true });
    setTimeout(() => sender.layer.reset(), 100);
    expect(await settlePromise(sender.send(APP_KEY_ADD))).toBe('aborted');
    expect(sender.sentPdus).toEqual(SEGMENTS);
  });
});
