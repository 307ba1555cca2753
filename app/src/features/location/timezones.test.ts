import '@eavelight/core/polyfills';

import { isValidTimezone } from '@eavelight/core';

import { getTimezoneOptions } from './timezones';

it('offers only zones that the bundled time zone data contains', () => {
  const timezones = getTimezoneOptions('UTC').map(({ id }) => id);

  expect(timezones.filter((timezone) => !isValidTimezone(timezone))).toEqual([]);
});
