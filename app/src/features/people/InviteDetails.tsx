import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import {
  Button,
  CodeDisplay,
  confirmAction,
  copyText,
  FieldRow,
  runWithErrorToast,
  showToast,
  useAsyncAction,
} from '../../components';
import { useNetwork } from '../../sync';
import { describeInvite } from './describeInvite';
import { type Invite, useMembershipActions } from './useMemberships';

/** An invite's code, with the buttons that copy, share and revoke it. */
export function InviteDetails({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'invite' });
  const networkName = useNetwork().name;
  const { removeMembership } = useMembershipActions();
  const { code, duration } = describeInvite(invite);
  const message = t('shareMessage', { networkName, code, duration });

  const revocation = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('revokeTitle', { code }),
      message: t('revokeMessage'),
      confirmLabel: t('revokeConfirm'),
    });
    if (!isConfirmed) return;
    await removeMembership(invite.id);
    showToast({ message: t('revoked') });
  });

  return (
    <View className="gap-3">
      <CodeDisplay code={invite.inviteCode} caption={t('validity', { duration })} />
      <FieldRow>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('copy')}
          onPress={() => runWithErrorToast(() => copyText(code))}
        />
        <Button
          icon="share-outline"
          label={t('share')}
          onPress={() => runWithErrorToast(() => Share.share({ message }))}
        />
      </FieldRow>
      <Button
        variant="link"
        className="-my-1.5"
        label={t('revoke')}
        isDisabled={revocation.isRunning}
        onPress={revocation.run}
      />
    </View>
  );
}
