import { createEffectChange, findEffect } from '@eavelight/core';

import { buildLightState } from '../../../../../test/factories';
import { createScheduledNetwork } from '../../../../../test/schedules/scheduledNetwork';

/** The phones share no light state, as when the first has no internet. */
async function turnOffDuringOccurrence(scheduleFields = {}) {
  const network = createScheduledNetwork({ A: 'colorWhite' });
  network.addSchedule(scheduleFields);
  await network.syncOnce();
  network.setTime('2027-01-15T18:10');
  const phone = await network.connectController();
  await phone.setState('Roofline', { on: false });
  return { network, phone };
}

function driftClock(network) {
  network.simulator.setDeviceTime(network.getDevice('A').uuid, network.simulator.getTime() - 8_000);
}

test('correcting a drifted clock keeps a manual Off', async () => {
  const { network } = await turnOffDuringOccurrence();
  driftClock(network);

  await jest.advanceTimersByTimeAsync(7 * 60_000);

  expect(network.simulator.getTime() - network.getNode('A').time).toBeLessThan(2_000);
  expect(network.getColor('A')).toBe('off');
});

describe('a phone that has not heard of a manual Off', () => {
  async function expectOffOnNewPhone(network) {
    const newPhone = await network.connectController({ name: 'new' });
    await jest.advanceTimersByTimeAsync(30_000);
    expect(network.getColor('A')).toBe('off');
    expect(newPhone.getState('Roofline').on).toBe(false);
  }

  it('keeps it when it corrects a drifted clock', async () => {
    const { network, phone } = await turnOffDuringOccurrence();
    await phone.dispose();
    driftClock(network);

    await expectOffOnNewPhone(network);
  });

  it('does not stream the scheduled effect', async () => {
    const effect = findEffect('builtin-aurora', {});
    const { network, phone } = await turnOffDuringOccurrence({
      action: buildLightState(createEffectChange(effect.id, effect)),
    });
    await phone.dispose();

    await expectOffOnNewPhone(network);
  });

  it('keeps it when it updates the time of sunset', async () => {
    const network = createScheduledNetwork({ A: 'colorWhite' });
    network.addSchedule({ startKind: 'sunset' });
    await network.syncOnce();
    network.setTime('2027-01-18T18:10');
    const phone = network.startController();
    jest.spyOn(phone.host, 'areRecordsComplete').mockReturnValue(false);
    await phone.waitForConnection();
    await phone.setState('Roofline', { on: false });
    await phone.dispose();

    await expectOffOnNewPhone(network);
  });
});

test('a power cut does not start an occurrence without an end after its noon', async () => {
  const network = createScheduledNetwork({ A: 'colorWhite' });
  network.addSchedule({ endTime: null });
  await network.syncOnce();
  network.setPower('A', false);
  network.setTime('2027-01-16T14:00');
  network.setPower('A', true);

  await network.syncOnce();

  expect(network.getColor('A')).toBe('off');
});

test.each(['colorWhite', 'pixel'] as const)(
  'a %s light that ran a deleted schedule returns to its manual Off',
  async (type) => {
    const network = createScheduledNetwork({ A: type });
    const scheduleId = network.addSchedule();
    const phone = await network.connectController();
    await phone.setState('Roofline', { on: false });
    network.simulator.updateCentral('phone', { isInRange: false });
    network.backend.applyEdit({ kind: 'deleteSchedule', scheduleId });
    expect(network.getColorAt('A', '2027-01-15T19:00')).toBe('#ff0000');

    network.simulator.updateCentral('phone', { isInRange: true });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(network.getColor('A')).toBe('off');
  },
);

test('a command holds when it coincides with the write of a running schedule', async () => {
  for (let offsetMs = 0; offsetMs < 1_200; offsetMs += 30) {
    const network = createScheduledNetwork({ A: 'pixel', B: 'dim', C: 'rgb' });
    const phone = await network.connectController();
    network.addSchedule({ startTime: '11:00' });
    await jest.advanceTimersByTimeAsync(offsetMs);

    await phone.setState('Roofline', { on: true, mode: 'white', kelvin: 4000 });

    expect([offsetMs, network.getOutput('A').kelvin]).toEqual([offsetMs, 4000]);
  }
});
