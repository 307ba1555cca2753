import { commissioningStrings } from '../features/commissioning/strings';
import { groupsStrings } from '../features/groups/strings';
import { homeStrings } from '../features/home/strings';
import { locationStrings } from '../features/location/strings';
import { networksStrings } from '../features/networks/strings';
import { scenesStrings } from '../features/scenes/strings';
import { settingsStrings } from '../features/settings/strings';
import { voiceStrings } from '../features/voice/strings';
import { componentsStrings } from '../components/strings';
import { automationStrings } from '../features/automation/strings';
import { deletionStrings } from '../features/deletion/strings';
import { gatewayStrings } from '../features/gateway/strings';
import { notificationsStrings } from '../features/notifications/strings';
import { peopleStrings } from '../features/people/strings';
import { photoStrings } from '../features/photo/strings';

/** One namespace per feature, besides those in `@eavelight/core/text`. */
export const englishResources = {
  automation: automationStrings,
  commissioning: commissioningStrings,
  components: componentsStrings,
  deletion: deletionStrings,
  gateway: gatewayStrings,
  groups: groupsStrings,
  home: homeStrings,
  location: locationStrings,
  networks: networksStrings,
  notifications: notificationsStrings,
  people: peopleStrings,
  photo: photoStrings,
  scenes: scenesStrings,
  settings: settingsStrings,
  voice: voiceStrings,
};
