import type { IntegrationKind } from '@eavelight/api';

import type { ScreenMap } from '../../navigation/paramLists';
import { IntegrationScreen } from './IntegrationScreen';

export type AutomationParamList = { Integration: { kind: IntegrationKind } };

export const automationScreens: ScreenMap<AutomationParamList> = { Integration: IntegrationScreen };
