import { buildConfiguration, buildDevice, buildRecords } from '../../../../test/factories';
import { createConfigurationMapper } from './configurationMapper';

const devices = [buildDevice(), buildDevice()];
const [first, second] = devices.map(({ id }) => buildConfiguration({ id, isSetUp: false }));
const buildTable = (...configurations) => buildRecords({ configurations }).configurations;

test('only a changed configuration is mapped again', () => {
  const getValue = jest.fn((_device, configuration) => configuration.isSetUp);
  const mapTable = createConfigurationMapper(devices, getValue);
  mapTable(buildTable(first, second));

  expect(mapTable(buildTable(first, { ...second, isSetUp: true }))).toEqual([false, true]);
  expect(getValue).toHaveBeenCalledTimes(3);
});

test('the result keeps its identity while no value changes', () => {
  const mapTable = createConfigurationMapper(devices, (_device, { isSetUp }) => isSetUp);
  const values = mapTable(buildTable(first, second));

  expect(mapTable(buildTable(first, { ...second, keyGeneration: 1 }))).toBe(values);
});
