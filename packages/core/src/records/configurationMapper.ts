import type { Device, DeviceConfiguration, NetworkRecords } from '@eavelight/api';

/**
 * Returns a function that maps `devices` by `getValue` for a configuration table, and calls it only
 * for the configurations that changed since its last call. The result keeps its identity until a
 * value changes. A large site's table changes several times a second while it is reconciled.
 */
export function createConfigurationMapper<Value>(
  devices: readonly Device[],
  getValue: (device: Device, configuration: DeviceConfiguration | undefined) => Value,
): (table: NetworkRecords['configurations']) => readonly Value[] {
  const configurations: (DeviceConfiguration | undefined)[] = [];
  let lastTable: NetworkRecords['configurations'] | null = null;
  let lastValues: readonly Value[] = [];

  return (table) => {
    if (table === lastTable) return lastValues;
    const values = devices.map((device, index) => {
      const configuration = table[device.id];
      if (lastTable && configuration === configurations[index]) return lastValues[index] as Value;
      configurations[index] = configuration;
      return getValue(device, configuration);
    });
    if (!lastTable || values.some((value, index) => value !== lastValues[index]))
      lastValues = values;
    lastTable = table;
    return lastValues;
  };
}
