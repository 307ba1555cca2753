import type { Network } from '@eavelight/api';

import { i18n } from '../../i18n';

/** The user's role and the device count, such as "Owner · 14 devices". */
export function describeNetwork({ role, deviceCount }: Network): string {
  return i18n.t('networks:summary', {
    role: i18n.t(`roles.${role ?? 'member'}`),
    devices: i18n.t('deviceCount', { count: deviceCount }),
  });
}
