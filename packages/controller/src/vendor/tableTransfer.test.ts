import { TableStore } from '../../../../dev/simulator/pixel/tableStore';
import { MAX_VENDOR_PAYLOAD_LENGTH, multicastTable, TableChunk, writeTable } from '.';

const TABLE = {
  tableId: 'schedules',
  bytes: Uint8Array.from({ length: 100 }, (_, index) => index),
};

/** `transformPayload` returns the payload that the light receives, or null to drop it. */
function createLink(store, transformPayload = (payload) => payload) {
  const payloads = [];
  function deliverPayload(payload) {
    payloads.push(payload);
    const received = transformPayload(payload);
    return received && store.handleMessage(received);
  }
  return {
    payloads,
    send: async (_address, payload) => void deliverPayload(payload),
    request: async (_address, payload, decodeResponse) => decodeResponse(deliverPayload(payload)),
  };
}

let store;
beforeEach(() => {
  store = new TableStore({ schedules: '0102' }, () => {});
});

it('writes a table in payloads of at most 32 bytes', async () => {
  const link = createLink(store);
  await writeTable(link, 1, TABLE);
  expect(store.getTable('schedules')).toEqual(TABLE.bytes);
  expect(Math.max(...link.payloads.map(({ length }) => length))).toBe(MAX_VENDOR_PAYLOAD_LENGTH);
});

it('clears a table', async () => {
  await writeTable(createLink(store), 1, { ...TABLE, bytes: new Uint8Array() });
  expect(store.getTable('schedules')).toHaveLength(0);
});

it('confirms a complete multicast with one message', async () => {
  await multicastTable(createLink(store), 0xc001, TABLE);
  const link = createLink(store);
  await writeTable(link, 1, TABLE);
  expect(link.payloads).toHaveLength(1);
});

it('resumes at the first missing chunk', async () => {
  const lossyLink = createLink(store, (payload) =>
    TableChunk.decode(payload)?.chunkIndex === 2 ? null : payload,
  );
  await multicastTable(lossyLink, 0xc001, TABLE);
  const link = createLink(store);
  await writeTable(link, 1, TABLE);
  expect(link.payloads.flatMap((payload) => TableChunk.decode(payload)?.chunkIndex ?? [])).toEqual([
    2, 3,
  ]);
  expect(store.getTable('schedules')).toEqual(TABLE.bytes);
});

it('fails and keeps the previous table when the checksum never matches', async () => {
  const link = createLink(store, (payload) => {
    const chunk = TableChunk.decode(payload);
    return chunk ? TableChunk.encode({ ...chunk, data: chunk.data.fill(0) }) : payload;
  });
  await expect(writeTable(link, 1, TABLE)).rejects.toThrow('did not commit table schedules');
  expect(store.getTable('schedules')).toEqual(Uint8Array.of(1, 2));
});
