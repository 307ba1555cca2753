import type { Integration } from '@eavelight/api';

import { formatTimeAgo, i18n } from '../../i18n';

export const INTEGRATION_ICONS = { ifttt: 'git-network', voice: 'mic' } as const;

/** Such as "On · Last used 2 hours ago". */
export function describeIntegration({ enabled, lastUsedAt }: Integration): string {
  if (!enabled) return i18n.t('automation:link.off');
  if (!lastUsedAt) return i18n.t('automation:link.unused');
  return i18n.t('automation:link.lastUsed', { timeAgo: formatTimeAgo(lastUsedAt) });
}
