import { range } from 'es-toolkit';

import { type DevServer, startDevServer } from '../../support/devServer';
import { downloadRecords } from '../../support/downloadRecords';
import { expectPublishedRecords } from '../../support/expectPublishedRecords';
import { Scenario } from './scenario';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 6);
/** The rejections that concurrent edits can cause. `not_found` follows a rejected creation. */
const CONFLICT_CODES = ['effect_conflict', 'not_found', 'record_deleted', 'scene_limit'];

let server: DevServer;
let scenario: Scenario;

beforeAll(async () => {
  server = await startDevServer();
});
afterEach(() => scenario.stop());
afterAll(() => server.close());

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'three phones converge and lose nothing with seed %i',
  async (seed) => {
    scenario = new Scenario(server, seed);
    await scenario.start();

    await scenario.runSteps();
    await scenario.synchronizePhones();

    const { history, networkId, phones } = scenario;
    const records = await downloadRecords(phones[0].engine.api, networkId);
    const keys = await phones[0].engine.api.getKeys(networkId);
    const notices = phones.flatMap((phone) => phone.state.notices);
    for (const phone of phones) {
      expectPublishedRecords(phone.records, records);
      phone.setConnected(false);
      await phone.restart();
      expect(phone.records).toEqual(records);
      expect(phone.networkState.keys).toMatchObject(keys);
      expect(phone.state.pendingEditCount).toBe(0);
    }
    expect(history.findLostCreations(records, notices)).toEqual([]);
    expect(history.findLostDeletions(records)).toEqual([]);
    expect(history.findLostWrites(records)).toEqual([]);
    expect(history.findLostEffects(records)).toEqual([]);
    expect(history.findLostDeviceKeys(records, keys)).toEqual([]);
    expect(history.findOverlappingRanges()).toEqual([]);
    expect(notices.filter(({ code }) => !CONFLICT_CODES.includes(code))).toEqual([]);
    expect(scenario.getUnexpectedErrors()).toEqual([]);
    expect(scenario.proxy.serverFailures).toEqual([]);
  },
);
