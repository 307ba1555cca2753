import { differenceInHours, formatDistanceStrict, max } from 'date-fns';

import { formatCode } from '../../components';
import { i18n } from '../../i18n';
import type { Invite } from './useMemberships';

interface InviteDescription {
  title: string;
  code: string;
  /** The time until the invite expires, such as "48 hours". */
  duration: string;
}

export function describeInvite(invite: Invite, currentTime = Date.now()): InviteDescription {
  const expiresAt = max([invite.inviteExpiresAt, currentTime]);
  const unit = differenceInHours(expiresAt, currentTime) > 0 ? 'hour' : 'minute';
  return {
    title: i18n.t(`people:invite.titles.${invite.isHandover ? 'handover' : invite.role}`),
    code: formatCode(invite.inviteCode),
    duration: formatDistanceStrict(expiresAt, currentTime, { unit }),
  };
}
