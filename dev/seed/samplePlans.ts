import { getZoneRules } from '@eavelight/core';
import { mapValues, omit } from 'es-toolkit';

import { CABIN_PLAN, HOUSE_PLAN, planDistrict } from './networkPlans';
import { DENVER, type NetworkPlan } from './seedNetwork';

/** The gateway writes a schedule to one light at a time, which would take hours for all 5,000. */
export const SCHEDULED_DISTRICT_GROUP_NAMES = ['Harbor Street, Block 1'];

export const SAMPLE_HOUSE_PLAN: NetworkPlan = {
  ...HOUSE_PLAN,
  initialStates: {
    Roofline: { mode: 'color', r: 175, g: 66, b: 255, brightness: 80 },
    'Front Path': { kelvin: 2400, brightness: 45 },
    Patio: { kelvin: 2400, brightness: 60 },
    Garden: { mode: 'color', r: 40, g: 255, b: 120, brightness: 70 },
  },
};

export const SAMPLE_CABIN_PLAN: NetworkPlan = {
  ...CABIN_PLAN,
  initialStates: { Dock: { mode: 'color', r: 0, g: 140, b: 255, brightness: 80 } },
};

function planSampleDistrict(): NetworkPlan {
  const { name, groups } = planDistrict(5_000);
  // Lamps that know the time spare the gateway an hour of setting clocks.
  const utcOffsetMinutes = getZoneRules(DENVER.timezone).getOffset(Date.now());
  return {
    name,
    groups: mapValues(groups, (lamps) => lamps.map((lamp) => ({ ...lamp, utcOffsetMinutes }))),
    initialStates: mapValues(omit(groups, SCHEDULED_DISTRICT_GROUP_NAMES), () => ({
      kelvin: 3000,
      brightness: 80,
    })),
  };
}

export const SAMPLE_DISTRICT_PLAN = planSampleDistrict();
