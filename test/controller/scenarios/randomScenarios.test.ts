import crypto from 'node:crypto';

import { SeededRandom } from '../../../dev/simulator/environment/seededRandom';
import { ACTIONS, advanceClock } from './actions';
import {
  expectDisplayedStates,
  expectIdle,
  expectManualOffHeld,
  expectNoFlashWithoutEdit,
  expectSubscriptions,
  expectUnattendedDay,
  isSynced,
} from './invariants';
import { CONTROLLER_NAMES, LAYOUTS, Scenario } from './scenario';

const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.SCENARIO_SEEDS ?? '1-4')
  .split('-')
  .map(Number);
const SEEDS = Array.from({ length: LAST_SEED - FIRST_SEED + 1 }, (_, index) => FIRST_SEED + index);
const ROUND_COUNT = 4;
const ACTIONS_PER_ROUND = 8;
/** Covers a pause of polling and two sweeps. */
const READ_BACK_MS = 160_000;

/** Makes IDs, keys and TIDs depend on `seed`, so that a scenario is reproducible. */
function seedCrypto(seed: number) {
  // With the same seed as the simulator, two devices would get the same UUID.
  const random = new SeededRandom(-seed);
  const getBytes = (byteCount: number) => Buffer.from(random.getBytes(byteCount));
  jest.spyOn(crypto, 'randomBytes').mockImplementation(getBytes);
  jest
    .spyOn(crypto, 'randomUUID')
    .mockImplementation(() => `${getBytes(4).toString('hex')}-0000-4000-8000-000000000000`);
}

afterEach(() => jest.restoreAllMocks());

async function removeFaultsAndSettle(scenario: Scenario) {
  scenario.logAction('settle');
  scenario.network.simulator.setLossRate(0);
  scenario.hasLoss = false;
  for (const { name } of scenario.getDevices()) scenario.network.setPower(name, true);
  if (scenario.controllers.size === 0) scenario.startController('phone');
  for (let waitCount = 0; waitCount < 60 && !isSynced(scenario); waitCount++)
    await jest.advanceTimersByTimeAsync(10_000);
  await jest.advanceTimersByTimeAsync(READ_BACK_MS);
}

async function runRound(scenario: Scenario) {
  const startTime = scenario.network.simulator.getTime();
  scenario.hasEdit = false;
  advanceClock(scenario);
  for (let actionCount = 0; actionCount < ACTIONS_PER_ROUND; actionCount++) {
    await jest.advanceTimersByTimeAsync(
      scenario.random.getInteger(0, scenario.pickItem([500, 5_000])),
    );
    await scenario.pickItem(ACTIONS)(scenario);
  }
  await removeFaultsAndSettle(scenario);

  expect(isSynced(scenario)).toBe(true);
  expect(scenario.maxPduCount).toBeLessThan(100);
  expectSubscriptions(scenario);
  expectDisplayedStates(scenario);
  expectManualOffHeld(scenario);
  expectNoFlashWithoutEdit(scenario, startTime);
  await expectIdle(scenario);
}

describe.each(Object.keys(LAYOUTS))('%s lights', (layoutName) => {
  test.each(SEEDS)('lights, screens and records agree after random scenario %i', async (seed) => {
    seedCrypto(seed);
    const scenario = new Scenario(seed, layoutName);
    scenario.startController('phone');
    try {
      for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) await runRound(scenario);
      for (const name of CONTROLLER_NAMES) await scenario.stopController(name);
      // A power cut too short to notice is found by the next connection's clock audit.
      await scenario.network.syncOnce();
      expectUnattendedDay(scenario);
      expect(scenario.network.errors).toEqual([]);
    } catch (error) {
      throw new Error(`${(error as Error).message}\n\n${scenario.log.join('\n')}`, {
        cause: error,
      });
    }
  });
});
