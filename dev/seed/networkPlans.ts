import type { DeviceState } from '@eavelight/api';

import type { DeviceSpec, DeviceType } from '../simulator/client';
import type { DevicePlan, NetworkPlan } from './seedNetwork';

const DISTRICT_STREETS = [
  'Alder',
  'Birch',
  'Canal',
  'Depot',
  'Elm',
  'Ferry',
  'Grove',
  'Harbor',
  'Ivy',
  'Juniper',
];
const LAMPS_PER_BLOCK = 20;
const OFFLINE_LAMP_PERIOD = 83;
const FAILED_LAMP_PERIOD = 271;

export function planDevices(baseName: string, deviceCount: number, type: DeviceType): DevicePlan[] {
  return Array.from({ length: deviceCount }, (_, index) => ({
    name: `${baseName} ${index + 1}`,
    type,
  }));
}

export const HOUSE_PLAN: NetworkPlan = {
  name: 'Maple House',
  groups: {
    Roofline: planDevices('Roofline', 4, 'pixel'),
    'Front Path': planDevices('Path', 3, 'colorWhite'),
    Patio: [...planDevices('Patio', 3, 'white'), { name: 'Patio Fan', type: 'fan' }],
    Garden: [...planDevices('Maple Uplight', 2, 'rgb'), { name: 'Shed Lamp', type: 'dim' }],
  },
  zones: { 'Front Yard': ['Roofline', 'Front Path'] },
};

export const CABIN_PLAN: NetworkPlan = {
  name: 'Lake Cabin',
  groups: {
    Eaves: planDevices('Eaves', 2, 'pixel'),
    Dock: planDevices('Dock', 4, 'rgb'),
  },
};

function getLampState(lampNumber: number): DeviceState {
  if (lampNumber % FAILED_LAMP_PERIOD === 0) return 'failed';
  return lampNumber % OFFLINE_LAMP_PERIOD === 0 ? 'offline' : 'online';
}

/** Street lamps in blocks of 20, some of them offline or failed. */
export function planDistrict(deviceCount: number): NetworkPlan {
  const groups: NetworkPlan['groups'] = {};
  for (let blockIndex = 0; blockIndex < deviceCount / LAMPS_PER_BLOCK; blockIndex++) {
    const street = DISTRICT_STREETS[blockIndex % DISTRICT_STREETS.length];
    const blockNumber = Math.floor(blockIndex / DISTRICT_STREETS.length) + 1;
    const lamps = planDevices(`${street} ${blockNumber} Lamp`, LAMPS_PER_BLOCK, 'colorWhite');
    groups[`${street} Street, Block ${blockNumber}`] = lamps.map((lamp, index) => ({
      ...lamp,
      state: getLampState(blockIndex * LAMPS_PER_BLOCK + index + 1),
    }));
  }
  return { name: 'Riverside District', groups };
}

/** The scan lists the strongest first, so a newcomer meets the color lights before the setup code. */
export const UNPROVISIONED_DEVICES: DeviceSpec[] = [
  { type: 'pixel', rssi: -45 },
  { type: 'pixel', rssi: -49 },
  { type: 'colorWhite', rssi: -53 },
  { type: 'colorWhite', rssi: -57 },
  { type: 'rgb', rssi: -61 },
  { type: 'white', rssi: -65 },
  { type: 'dim', rssi: -69 },
  { type: 'fan', rssi: -73 },
  { type: 'colorWhite', rssi: -77, setupCode: '00112233445566778899aabbccddeeff' },
];
