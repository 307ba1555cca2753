import { getZoneRules } from '@eavelight/core';
import { mapValues, omit } from 'es-toolkit';

import { CABIN_PLAN, HOUSE_PLAN, planDistrict } from './networkPlans';
import { DENVER, type NetworkPlan } from './seedNetwork';

/** The gateway verifies a schedule on each light, which would take hours for all 5,000. */
export const SCHEDULED_DISTRICT_GROUP_NAMES = ['Harbor Street, Block 1'];

/** Gives every device the current time, as its first connection would have. */
function setClocks(groups: NetworkPlan['groups']): NetworkPlan['groups'] {
  const utcOffsetMinutes = getZoneRules(DENVER.timezone).getOffset(Date.now());
  return mapValues(groups, (devices) => devices.map((device) => ({ ...device, utcOffsetMinutes })));
}

export const SAMPLE_HOUSE_PLAN: NetworkPlan = {
  ...HOUSE_PLAN,
  // On its first Time Set, a pixel light would replace its initial state with the last transition.
  groups: setClocks(HOUSE_PLAN.groups),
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
  return {
    name,
    // Setting 5,000 clocks would take the gateway an hour.
    groups: setClocks(groups),
    initialStates: mapValues(omit(groups, SCHEDULED_DISTRICT_GROUP_NAMES), () => ({
      kelvin: 3000,
      brightness: 80,
    })),
  };
}

export const SAMPLE_DISTRICT_PLAN = planSampleDistrict();
