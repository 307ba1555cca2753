import { commissioningStrings } from '../features/commissioning/strings';
import { groupsStrings } from '../features/groups/strings';
import { homeStrings } from '../features/home/strings';
import { locationStrings } from '../features/location/strings';
import { networksStrings } from '../features/networks/strings';
import { scenesStrings } from '../features/scenes/strings';
import { settingsStrings } from '../features/settings/strings';
import { voiceStrings } from '../features/voice/strings';

/** One namespace per feature, besides those in `@eavelight/core/text`. */
export const englishResources = {
  commissioning: commissioningStrings,
  groups: groupsStrings,
  home: homeStrings,
  location: locationStrings,
  networks: networksStrings,
  scenes: scenesStrings,
  settings: settingsStrings,
  voice: voiceStrings,
};
