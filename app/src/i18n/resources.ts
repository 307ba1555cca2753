import { authStrings } from '../features/auth/strings';
import { effectsStrings } from '../features/effects/strings';
import { groupsStrings } from '../features/groups/strings';
import { homeStrings } from '../features/home/strings';
import { networksStrings } from '../features/networks/strings';
import { scenesStrings } from '../features/scenes/strings';
import { settingsStrings } from '../features/settings/strings';
import { voiceStrings } from '../features/voice/strings';
import { commonStrings } from './commonStrings';
import { errorStrings } from './errorStrings';

/** One namespace per feature. */
export const englishResources = {
  common: commonStrings,
  errors: errorStrings,
  auth: authStrings,
  effects: effectsStrings,
  groups: groupsStrings,
  home: homeStrings,
  networks: networksStrings,
  scenes: scenesStrings,
  settings: settingsStrings,
  voice: voiceStrings,
};
