import type { CommandTarget, LightState, LightStateChange } from '@eavelight/api';
import { type Commissioner, type Controller, createController } from '@eavelight/controller';
import { deriveGroupState, getTargetDevices } from '@eavelight/core';

import { advanceUntil, advanceUntilSettled } from './fakeTime';
import type { MemoryHost } from './memoryHost';
import { type InstallationOptions, type NetworkLayout, SimulatedNetwork } from './simulatedNetwork';

/** A string is the name of a group or zone. */
type TestTarget = string | CommandTarget;

/** The asynchronous methods advance the fake timers until they finish. */
export interface TestController {
  controller: Controller;
  commissioner: Commissioner;
  host: MemoryHost;
  getState(target: TestTarget): LightState;
  /** Sends a final value and allows a second for it to arrive. */
  setState(target: TestTarget, change: LightStateChange): Promise<void>;
  waitForConnection(): Promise<void>;
  reconcile(): Promise<void>;
  /** Closes the app. */
  dispose(): Promise<void>;
  /** Ends the controller without letting it persist anything more. */
  kill(): Promise<void>;
}

export class TestNetwork extends SimulatedNetwork {
  /** Starts a controller without waiting for a connection. */
  startController(installation?: InstallationOptions): TestController {
    const options = this.createControllerOptions(installation);
    const { host, scanner } = options;
    const controller = createController(options);
    const resolveTarget = (target: TestTarget): CommandTarget =>
      typeof target === 'string' ? this.getTarget(target) : target;
    const dispose = (): Promise<void> =>
      advanceUntilSettled(controller.dispose()).finally(() => scanner.dispose());
    controller.start();
    return {
      controller,
      commissioner: controller.createCommissioner(host),
      host,
      getState: (target) =>
        deriveGroupState(
          getTargetDevices(host.getRecords(), resolveTarget(target)),
          controller.status.getDisplayedState,
        ),
      async setState(target, change) {
        await advanceUntilSettled(
          controller.executeCommand({
            kind: 'setState',
            target: resolveTarget(target),
            change,
            isFinal: true,
          }),
        );
        await jest.advanceTimersByTimeAsync(1_000);
      },
      waitForConnection: () => advanceUntil(() => controller.store.getState().isConnected, 60_000),
      reconcile: () => advanceUntilSettled(controller.reconcile()),
      dispose,
      kill() {
        host.discardWrites();
        return dispose();
      },
    };
  }

  /** Starts a controller, and waits for its connection and its first reconciler pass. */
  async connectController(installation?: InstallationOptions): Promise<TestController> {
    const testController = this.startController(installation);
    await testController.waitForConnection();
    await testController.reconcile();
    return testController;
  }
}

/** Installs new fake timers, which drops those of the previous test, and creates a network. */
export function createTestNetwork(layout: NetworkLayout = {}): TestNetwork {
  jest.useFakeTimers({ now: layout.simulator?.startTime ?? Date.UTC(2027, 0, 15, 19) });
  return new TestNetwork(layout);
}
