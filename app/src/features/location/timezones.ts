import { isValidTimezone } from '@eavelight/core';
import { rawTimeZones } from '@vvo/tzdb';
import { once } from 'es-toolkit';

export interface TimezoneOption {
  /** The IANA identifier. */
  id: string;
  /** The text that a search matches. */
  name: string;
  title: string;
  subtitle?: string;
}

/** Such as "Mountain Time (Denver)". An alias takes the name of its canonical zone. */
export function formatTimezone(timezone: string): string {
  const city = timezone.replace(/^.*\//, '').replace(/_/g, ' ');
  const zone =
    rawTimeZones.find(({ name }) => name === timezone) ??
    rawTimeZones.find(({ group }) => group.includes(timezone));
  return zone && timezone.includes('/') ? `${zone.alternativeName} (${city})` : city;
}

const getSupportedOptions = once((): TimezoneOption[] =>
  rawTimeZones
    .filter(({ name }) => isValidTimezone(name))
    .map(({ name: id, group, countryName, mainCities }) => {
      const title = formatTimezone(id);
      const subtitle = [countryName, mainCities.join(', ')].filter(Boolean).join(' · ');
      return { id, title, subtitle, name: [title, subtitle, ...group].join(' ') };
    }),
);

/** Every supported zone from west to east, preceded by `firstTimezone`. */
export function getTimezoneOptions(firstTimezone: string): TimezoneOption[] {
  const options = getSupportedOptions();
  const title = formatTimezone(firstTimezone);
  return [
    options.find(({ id }) => id === firstTimezone) ?? { id: firstTimezone, title, name: title },
    ...options.filter(({ id }) => id !== firstTimezone),
  ];
}
