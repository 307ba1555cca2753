import type { Schedule } from '@eavelight/api';

import { openTab, renderApp, type RenderAppOptions } from '../app';
import { buildSchedule } from '../factories';

export const NO_COORDINATES = { latitude: null, longitude: null };

/** Opens the Schedules tab. By default each of `schedules` runs "Roofline" from 18:00 to 23:00. */
export async function renderSchedules(
  schedules: Partial<Schedule>[] = [],
  options: RenderAppOptions = {},
) {
  const app = await renderApp({
    ...options,
    seed: (lights) => ({
      ...options.seed?.(lights),
      schedules: schedules.map((fields) =>
        buildSchedule({ groupIds: [lights.getGroup('Roofline').id], ...fields }),
      ),
    }),
  });
  await openTab('Schedules');
  return { ...app, getSchedules: () => Object.values(app.getRecords().schedules) };
}
