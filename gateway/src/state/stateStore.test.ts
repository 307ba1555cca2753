import { appendFile, cp, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildConfiguration } from '../../../test/factories';
import {
  JOURNAL_FILE_NAME,
  MAX_JOURNAL_LENGTH,
  SNAPSHOT_FILE_NAME,
  StateStore,
} from './stateStore';

const PAIRING = {
  serverUrl: 'https://lights.example.com',
  gatewayId: 'g',
  networkId: 'n',
  token: 'secret-token',
};

let directory: string;
let snapshotPath: string;
let journalPath: string;
let store: StateStore;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'eavelight-state-'));
  snapshotPath = join(directory, SNAPSHOT_FILE_NAME);
  journalPath = join(directory, JOURNAL_FILE_NAME);
  store = await StateStore.create(directory, PAIRING);
});

afterEach(() => rm(directory, { recursive: true }));

const saveSequenceState = (sequenceState) =>
  store.commitChange({ kind: 'setSequenceState', sequenceState });

const enqueueConfiguration = (fields) =>
  store.commitChange({
    kind: 'enqueueEdit',
    edit: { kind: 'saveConfigurations', configurations: [buildConfiguration(fields)] },
  });

async function reloadState() {
  store = (await StateStore.load(directory))!;
  return store.state;
}

test('makes its files readable by their owner only', async () => {
  for (const path of [snapshotPath, journalPath])
    expect((await stat(path)).mode & 0o777).toBe(0o600);
});

test('saves an acknowledgment without rewriting the snapshot', async () => {
  const snapshot = await readFile(snapshotPath, 'utf8');

  await enqueueConfiguration({ id: 'a' });

  const { state } = store;
  expect(await readFile(snapshotPath, 'utf8')).toBe(snapshot);
  expect((await stat(journalPath)).size).toBeLessThan(1_000);
  expect(await reloadState()).toEqual(state);
});

test('moves a full journal into the snapshot', async () => {
  await enqueueConfiguration({ id: 'a' });

  await saveSequenceState('x'.repeat(MAX_JOURNAL_LENGTH));

  expect(await readFile(journalPath, 'utf8')).toBe('');
  expect((await reloadState()).changeCount).toBe(2);
});

test('skips journal entries that the snapshot includes', async () => {
  await saveSequenceState('old');
  const oldJournal = await readFile(journalPath);
  await saveSequenceState('x'.repeat(MAX_JOURNAL_LENGTH));

  await writeFile(journalPath, oldJournal);

  expect((await reloadState()).sequenceState).toHaveLength(MAX_JOURNAL_LENGTH);
});

test('recovers from a power cut during a write', async () => {
  await saveSequenceState('first');
  await appendFile(journalPath, '{"changeIndex":1,"cha');
  await writeFile(`${snapshotPath}.123`, '{"formatV');
  expect((await reloadState()).sequenceState).toBe('first');

  await saveSequenceState('second');

  expect((await reloadState()).sequenceState).toBe('second');
  expect(await readdir(directory)).toEqual([JOURNAL_FILE_NAME, SNAPSHOT_FILE_NAME]);
});

test('queues only the latest configuration of a device', async () => {
  await enqueueConfiguration({ id: 'a', keyPhase: 1 });
  await enqueueConfiguration({ id: 'a', keyPhase: 2 });

  expect(store.state.editQueue).toMatchObject([{ edit: { configurations: [{ keyPhase: 2 }] } }]);
});

test('keeps an edit that was queued during an upload', async () => {
  await enqueueConfiguration({ id: 'a' });
  await enqueueConfiguration({ id: 'b' });

  await store.commitChange({ kind: 'dequeueEdits', lastChangeIndex: 0 });

  expect(store.state.editQueue).toMatchObject([{ edit: { configurations: [{ id: 'b' }] } }]);
});

test.each([
  ['"secret-token"', 'secret-token', 'invalid JSON'],
  ['"secret-token"', '["secret-token"]', 'invalid pairing.token'],
  ['"formatVersion":1', '"formatVersion":2', 'Update the gateway'],
])(
  'refuses a snapshot in which %s became %s, without quoting it',
  async (text, replacement, expectedMessage) => {
    await writeFile(
      snapshotPath,
      (await readFile(snapshotPath, 'utf8')).replace(text, replacement),
    );

    const { message } = await reloadState().catch((error) => error);

    expect(message).toContain(expectedMessage);
    expect(message).not.toContain('secret');
  },
);

test('refuses a journal with a missing entry', async () => {
  await saveSequenceState('first');
  await writeFile(journalPath, '');
  await saveSequenceState('second');

  await expect(reloadState()).rejects.toThrow('changeIndex 0 is missing');
});

test('reads the files of format version 1', async () => {
  await cp(join(__dirname, 'formatVersion1'), directory, { recursive: true });

  const { replica, lease, editQueue, sequenceState, status } = await reloadState();

  expect(replica?.records.network.name).toBe('Lake Cabin');
  expect(Object.keys(replica!.keys.deviceKeys)).toEqual(Object.keys(replica!.records.devices));
  expect(Object.values(replica!.records.schedules)).toMatchObject([{ startTime: '18:00' }]);
  expect(JSON.parse(sequenceState!).reservation.address).toBe(lease?.address);
  expect(editQueue.map(({ edit }) => edit.kind)).toEqual([
    'saveConfigurations',
    'reportScheduleSync',
  ]);
  expect(status.lightStates).toMatchObject([{ state: { on: true }, isManual: true }]);
});
