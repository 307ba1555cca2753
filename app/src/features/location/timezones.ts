import { rawTimeZones } from '@vvo/tzdb';
import { once, uniq } from 'es-toolkit';

export interface TimezoneOption {
  /** The IANA identifier. */
  id: string;
  /** The text that a search matches. */
  name: string;
  title: string;
  subtitle?: string;
  countryCode?: string;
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
  rawTimeZones.map(({ name: id, group, countryCode, countryName, mainCities }) => {
    const title = formatTimezone(id);
    const subtitle = [countryName, mainCities.join(', ')].filter(Boolean).join(' · ');
    return { id, title, subtitle, countryCode, name: [title, subtitle, ...group].join(' ') };
  }),
);

/** Every supported zone: `selectedTimezone`, the rest of its country, then west to east. */
export function getTimezoneOptions(selectedTimezone: string): TimezoneOption[] {
  const options = getSupportedOptions();
  const title = formatTimezone(selectedTimezone);
  const selected = options.find(({ id }) => id === selectedTimezone) ?? {
    id: selectedTimezone,
    title,
    name: title,
  };
  const countryOptions = options.filter(({ countryCode }) => countryCode === selected.countryCode);
  return uniq([selected, ...countryOptions, ...options]);
}
