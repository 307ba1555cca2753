import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BarHeader,
  Button,
  EmptyState,
  QueryFallback,
  Screen,
  StaleDataBanner,
} from '../../components';
import { useNetwork, usePermission } from '../../sync';
import { OwnerOnlyScreen } from '../settings/OwnerOnlyScreen';
import { InviteSheet } from './InviteSheet';
import { KeyRefreshNotice } from './keyRefresh/KeyRefreshCard';
import { MemberSheet } from './MemberSheet';
import { InvitesCard, MembersCard } from './MembershipCards';
import { type Invite, type Member, useMemberships } from './useMemberships';

type OpenSheet = { kind: 'member'; member: Member } | { kind: 'invite'; invite: Invite | null };

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation('people');
  const network = useNetwork();
  const canManage = usePermission('manage');
  const query = useMemberships();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const header = <BarHeader title={t('title')} subtitle={network.name} />;

  if (!canManage) return <OwnerOnlyScreen title={t('title')} />;
  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { members, invites, ownerCount } = query.data;
  const openInviteSheet = (invite: Invite | null): void => setSheet({ kind: 'invite', invite });
  return (
    <Screen
      header={header}
      footer={
        <Button icon="person-add" label={t('invite.open')} onPress={() => openInviteSheet(null)} />
      }
    >
      <StaleDataBanner query={query} />
      <KeyRefreshNotice />
      <MembersCard items={members} onSelect={(member) => setSheet({ kind: 'member', member })} />
      {invites.length > 0 && <InvitesCard items={invites} onSelect={openInviteSheet} />}
      {members.length === 1 && invites.length === 0 && !network.keyRefresh && (
        <EmptyState icon="people-outline" title={t('alone.title')} message={t('alone.message')} />
      )}
      {sheet?.kind === 'member' && (
        <MemberSheet
          member={sheet.member}
          ownerCount={ownerCount}
          onHidden={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'invite' && (
        <InviteSheet
          initialInvite={sheet.invite}
          pendingInvites={invites}
          onHidden={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
