import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  confirmAction,
  Divider,
  ListRow,
  Sheet,
  showToast,
  Text,
  useAsyncAction,
} from '../../components';
import { useSyncState } from '../../sync';
import { RoleOptions } from './RoleOptions';
import { type Member, useMembershipActions } from './useMemberships';

interface MemberSheetProps {
  member: Member;
  ownerCount: number;
  /** Must unmount the sheet. */
  onHidden: () => void;
}

/** Changes a member's role or removes them. It opens when it is mounted. */
export function MemberSheet({ member, ownerCount, onHidden }: MemberSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { changeRole, removeMembership } = useMembershipActions();
  const isCurrentUser = useSyncState((state) => state.user?.id === member.userId);
  const [isOpen, setIsOpen] = useState(true);
  const [role, setRole] = useState(member.role);
  const isLastOwner = isCurrentUser && ownerCount === 1;
  const { name } = member;

  const roleChange = useAsyncAction(async () => {
    const isConfirmed =
      !isCurrentUser ||
      (await confirmAction({
        title: t('member.stepDownTitle'),
        message: t('member.stepDownMessage'),
        confirmLabel: t('member.stepDown'),
      }));
    if (!isConfirmed) return;
    await changeRole(member.id, role);
    setIsOpen(false);
    showToast({ message: t(`member.roleChanged.${role}`, { name }) });
  });

  const removal = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('member.removeTitle', { name }),
      message: t('member.removeMessage'),
      confirmLabel: t('common:remove'),
    });
    if (!isConfirmed) return;
    await removeMembership(member.id);
    setIsOpen(false);
    showToast({ message: t('member.removed', { name }) });
  });

  return (
    <Sheet title={name} isOpen={isOpen} onClose={() => setIsOpen(false)} onHidden={onHidden}>
      <Text color="muted">{member.email}</Text>
      {isLastOwner ? (
        <Banner tone="info" icon="information-circle" message={t('member.lastOwner')} />
      ) : (
        <>
          <RoleOptions value={role} onChange={setRole} />
          <Button
            label={t('member.saveRole')}
            isDisabled={role === member.role || removal.isRunning}
            isLoading={roleChange.isRunning}
            onPress={roleChange.run}
          />
        </>
      )}
      {!isCurrentUser && (
        <>
          <Divider />
          <ListRow
            isDestructive
            icon="person-remove"
            title={t('member.remove')}
            onPress={() => removal.run()}
          />
        </>
      )}
    </Sheet>
  );
}
