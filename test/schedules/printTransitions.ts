// Prints the transitions of every reference case, for a parent that sets TZ and the polyfills.
import { getTransitions } from '@eavelight/core';

import fixture from '../../packages/core/src/schedules/fixtures/scheduleCases.json';

const transitions = fixture.cases.map(({ schedules, location, rangeStart, rangeEnd }) =>
  getTransitions(schedules, location, new Date(rangeStart), new Date(rangeEnd)),
);
const isPolyfilled = 'polyfilled' in Intl.DateTimeFormat;
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
process.stdout.write(JSON.stringify({ transitions, isPolyfilled, timeZone }));
