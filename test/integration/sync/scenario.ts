import { randomUUID } from 'node:crypto';

import { ApiError } from '@eavelight/api';
import fc from 'fast-check';

import { AllocationError } from '../../../app/src/sync/addresses/addressStore';
import type { Fault } from '../../api-server';
import type { DevServer } from '../../support/devServer';
import { TestPhone } from '../../support/testPhone';
import { type ActionContext, EDIT_ACTIONS } from './editActions';
import { startFaultyProxy } from './faultyProxy';
import { History } from './history';

const PHONE_COUNT = 3;
const STEP_COUNT = 90;
const FAULTS: Fault[] = [
  'dropRequest',
  'dropResponse',
  'duplicate',
  'internal_error',
  'service_unavailable',
];

const faultArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant(null) },
  fc.constantFrom(...FAULTS),
);

class CrashError extends Error {}

function isExpectedError(error: unknown): boolean {
  const isRequestFault = error instanceof ApiError && error.isTransient;
  return isRequestFault || error instanceof AllocationError || error instanceof CrashError;
}

/** Three phones of one owner that edit one network through a proxy with random faults. */
export class Scenario {
  readonly history = new History();
  readonly phones: TestPhone[] = [];
  networkId: string;
  proxy: Awaited<ReturnType<typeof startFaultyProxy>>;
  private readonly email = `${randomUUID()}@example.com`;
  private readonly crashedPhones = new Set<TestPhone>();
  private faults: (Fault | null)[] = [];

  constructor(
    private readonly server: DevServer,
    private readonly seed: number,
  ) {}

  async start() {
    this.faults = this.generateValues(faultArbitrary, 2_000);
    this.proxy = await startFaultyProxy(this.server.url, () => this.faults.pop() ?? null);
    while (this.phones.length < PHONE_COUNT) {
      const phone = new TestPhone(this.proxy.url);
      this.phones.push(phone);
      await phone.startSignedIn(await this.server.signIn(this.email));
    }
    this.networkId = await this.phones[0].engine.createNetwork({
      name: 'Front House',
      timezone: 'UTC',
    });
    await this.addFirstDevice(this.phones[0]);
    for (const phone of this.phones) await this.loadNetwork(phone);
  }

  async runSteps() {
    const stepArbitrary = fc.record({
      phoneIndex: fc.nat(PHONE_COUNT - 1),
      choice: fc.nat(),
      action: fc.oneof(
        { weight: 36, arbitrary: fc.constantFrom(...EDIT_ACTIONS) },
        { weight: 7, arbitrary: fc.constant(({ phone }) => phone.network.refresh()) },
        {
          weight: 3,
          arbitrary: fc.constant(({ phone, choice }) => phone.setConnected(choice % 3 > 0)),
        },
        { weight: 2, arbitrary: fc.constant((context) => this.scheduleCrash(context)) },
        fc.constant(({ phone }) => this.restartPhone(phone)),
        fc.constant(({ phone }) => this.signOutAndIn(phone)),
      ),
    });
    for (const [index, step] of this.generateValues(stepArbitrary, STEP_COUNT).entries()) {
      const phone = this.phones[step.phoneIndex];
      if (this.crashedPhones.has(phone)) await this.restartPhone(phone);
      try {
        await step.action({
          phone,
          history: this.history,
          choice: step.choice,
          name: `Step ${index}`,
        });
      } catch (error) {
        if (!isExpectedError(error)) throw error;
      }
    }
  }

  /** Ends the faults. The first round uploads every queue, and the second distributes the result. */
  async synchronizePhones() {
    this.faults = [];
    for (const phone of this.phones) {
      await this.cancelCrash(phone);
      phone.setConnected(true);
    }
    for (const phone of [...this.phones, ...this.phones]) {
      expect(await phone.engine.synchronize()).toBe(true);
    }
  }

  getUnexpectedErrors() {
    return this.phones.flatMap((phone) => phone.errors).filter((error) => !isExpectedError(error));
  }

  async stop() {
    await Promise.all(this.phones.map((phone) => phone.engine.stop()));
    await this.proxy.close();
  }

  private generateValues<Value>(arbitrary: fc.Arbitrary<Value>, valueCount: number) {
    return fc.sample(arbitrary, { seed: this.seed, numRuns: valueCount, unbiased: true });
  }

  /** For even seeds its replay list is too short, so the phones displace each other. */
  private async addFirstDevice(phone: TestPhone) {
    await phone.openNetwork(this.networkId);
    const { id } = await phone.addDevice({
      groupIds: [await phone.network.createGroup({ name: 'Roofline' })],
    });
    const replayListSize = this.seed % 2 === 0 ? PHONE_COUNT - 1 : 10;
    await phone.network.submitEdit({ kind: 'updateDevices', devices: [{ id, replayListSize }] });
  }

  private async loadNetwork(phone: TestPhone) {
    phone.setConnected(true);
    await phone.openNetwork(this.networkId);
    while (!(await phone.network.pull())) expect(this.getUnexpectedErrors()).toEqual([]);
  }

  /** After a few more writes, every write fails until the restart, as if the process were killed. */
  private scheduleCrash({ phone, choice }: ActionContext) {
    let remainingWriteCount = choice % 8;
    phone.storage.onWrite = phone.secureStorage.onWrite = () => {
      if (remainingWriteCount-- > 0) return;
      this.crashedPhones.add(phone);
      throw new CrashError();
    };
  }

  private restoreStorage(phone: TestPhone) {
    phone.storage.onWrite = phone.secureStorage.onWrite = () => undefined;
    this.crashedPhones.delete(phone);
  }

  private restartPhone(phone: TestPhone) {
    return phone.restart(() => this.restoreStorage(phone));
  }

  private async cancelCrash(phone: TestPhone) {
    if (this.crashedPhones.has(phone)) await this.restartPhone(phone);
    else this.restoreStorage(phone);
  }

  /** Releases the phone's controller address and clears its cache, but keeps its queue. */
  private async signOutAndIn(phone: TestPhone) {
    await this.cancelCrash(phone);
    await phone.engine.signOut();
    await phone.engine.stop();
    await phone.startSignedIn(await this.server.signIn(this.email));
    await this.loadNetwork(phone);
  }
}
