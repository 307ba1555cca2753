import { randomBytes } from 'node:crypto';

import type { ChangePage } from '@eavelight/api';

import { RecordCache } from '../../app/src/sync/cache/recordCache';
import { MAX_VALUE_LENGTH } from '../../app/src/sync/storage/storedValue';
import { buildChangePage, buildConfiguration, buildDevice } from '../factories';
import { MemoryStorage } from '../support/memoryStorage';

const COMPOSITION_DATA = '0c001a00010008000300';
const devices = Array.from({ length: 1_000 }, () =>
  buildDevice({ compositionData: COMPOSITION_DATA }),
);
const renamePage = buildChangePage({ devices: [{ ...devices[600], name: 'Gable' }], cursor: '2' });

async function loadCache(storage: MemoryStorage) {
  const cache = new RecordCache(storage);
  await cache.loadScreenTables();
  await cache.loadConfigurations();
  return cache;
}

async function createCache(page: Partial<ChangePage>) {
  const storage = new MemoryStorage();
  const cache = await loadCache(storage);
  await cache.savePage(buildChangePage(page));
  return { cache, storage };
}

test('one changed record rewrites only its chunk and the manifest', async () => {
  const { cache, storage } = await createCache({ devices });
  const writtenKeys = [];
  storage.onWrite = (key) => writtenKeys.push(key);

  await cache.savePage(renamePage);

  expect(writtenKeys).toEqual(['devices/4', 'manifest', 'devices/2']);
  expect((await loadCache(storage)).takeSnapshot()).toEqual(cache.takeSnapshot());
});

test('an empty page writes nothing', async () => {
  const { cache, storage } = await createCache({ devices });
  storage.onWrite = jest.fn();

  await cache.savePage(buildChangePage());

  expect(storage.onWrite).not.toHaveBeenCalled();
});

test.each([
  ['devices/4', '1', 'Light'],
  ['manifest', '1', 'Light'],
  ['devices/2', '2', 'Gable'],
])('a crash at the write of %s leaves the records of cursor %s', async (crashKey, cursor, name) => {
  const { cache, storage } = await createCache({ devices });
  storage.onWrite = (key) => {
    if (key === crashKey) throw new Error('The process ended.');
  };
  await expect(cache.savePage(renamePage)).rejects.toThrow();

  const restoredCache = await loadCache(new MemoryStorage(storage.values));

  expect(restoredCache).toMatchObject({ cursor, phase: 'complete' });
  expect(restoredCache.takeSnapshot().devices[devices[600].id].name).toBe(name);
  expect(storage.values.size).toBe(5);
});

test('a value that a chunk repeats is stored and loaded once', async () => {
  const { storage } = await createCache({ devices });

  const [first, second] = Object.values((await loadCache(storage)).takeSnapshot().devices);

  expect(storage.values.get('devices/0').split(COMPOSITION_DATA)).toHaveLength(2);
  expect(first.capabilities).toBe(second.capabilities);
});

test('large records are split into chunks that Android can read', async () => {
  const configurations = devices
    .slice(0, 250)
    .map(({ id }) => buildConfiguration({ id, scheduleTable: randomBytes(4_000).toString('hex') }));

  const { cache, storage } = await createCache({ configurations });

  const lengths = [...storage.values.values()].map((text) => text.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_VALUE_LENGTH);
  expect((await loadCache(storage)).takeSnapshot()).toEqual(cache.takeSnapshot());
});

test('records that arrive one by one share a chunk', async () => {
  const { cache, storage } = await createCache({ devices: [devices[0]] });

  await cache.savePage(buildChangePage({ devices: [devices[1]], cursor: '2' }));

  expect([...storage.values.keys()]).toEqual(['manifest', 'devices/1']);
});

test('an interrupted first load resumes from its cursor', async () => {
  const { storage } = await createCache({ devices, cursor: '7', hasMore: true });

  expect(await loadCache(storage)).toMatchObject({ cursor: '7', phase: 'downloading' });
});

test('a cache of another format version is downloaded again', async () => {
  const { storage } = await createCache({ devices });
  const manifest = JSON.parse(storage.values.get('manifest'));
  storage.values.set('manifest', JSON.stringify({ ...manifest, formatVersion: 2 }));

  expect(await loadCache(storage)).toMatchObject({ network: null, cursor: null });
});
