import type { Role } from '@eavelight/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text, useAsyncAction } from '../../components';
import { describeInvite } from './describeInvite';
import { InviteDetails } from './InviteDetails';
import { RoleOptions } from './RoleOptions';
import { type Invite, useMembershipActions } from './useMemberships';

interface InviteSheetProps {
  /** Null starts with the choice of a role for a new invite. */
  initialInvite: Invite | null;
  pendingInvites: readonly Invite[];
  /** Must unmount the sheet. */
  onHidden: () => void;
}

/** Opens when it is mounted, and closes by itself once its invite is accepted or revoked. */
export function InviteSheet({
  initialInvite,
  pendingInvites,
  onHidden,
}: InviteSheetProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'invite' });
  const { createInvite } = useMembershipActions();
  const [isDismissed, setIsDismissed] = useState(false);
  const [role, setRole] = useState<Role>('member');
  const [inviteId, setInviteId] = useState(initialInvite?.id);
  const creation = useAsyncAction(async () =>
    setInviteId(await createInvite({ role, isHandover: false })),
  );

  // The invite is retained, so that the content does not change while the sheet closes.
  const [invite, setInvite] = useState(initialInvite);
  const pendingInvite = pendingInvites.find(({ id }) => id === inviteId);
  if (pendingInvite && !invite) setInvite(pendingInvite);
  const hasInviteEnded = invite !== null && !pendingInvite;

  return (
    <Sheet
      title={invite ? describeInvite(invite).title : t('open')}
      isOpen={!isDismissed && !hasInviteEnded}
      onClose={() => setIsDismissed(true)}
      onHidden={onHidden}
      footer={
        !invite && (
          <Button
            icon="ticket-outline"
            label={t('create')}
            isLoading={creation.isRunning}
            onPress={creation.run}
          />
        )
      }
    >
      {invite ? (
        <>
          <Text color="muted">{t('instructions')}</Text>
          <InviteDetails invite={invite} />
        </>
      ) : (
        <RoleOptions value={role} onChange={setRole} />
      )}
    </Sheet>
  );
}
