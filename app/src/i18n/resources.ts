import { authStrings } from '../features/auth/strings';
import { groupsStrings } from '../features/groups/strings';
import { homeStrings } from '../features/home/strings';
import { networksStrings } from '../features/networks/strings';
import { settingsStrings } from '../features/settings/strings';
import { commonStrings } from './commonStrings';
import { errorStrings } from './errorStrings';

/** One namespace per feature. */
export const englishResources = {
  common: commonStrings,
  errors: errorStrings,
  auth: authStrings,
  groups: groupsStrings,
  home: homeStrings,
  networks: networksStrings,
  settings: settingsStrings,
};
