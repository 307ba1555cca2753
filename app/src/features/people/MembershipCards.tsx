import type { Role } from '@eavelight/api';
import { getInitials } from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCode, ListRow, SectionCard, Text, type Tone, TruncatedList } from '../../components';
import { TONES } from '../../components/feedback/tones';
import { useSyncState } from '../../sync';
import { describeInvite } from './describeInvite';
import type { Invite, Member } from './useMemberships';

const ROLE_TONES: Record<Role, Tone> = { owner: 'info', installer: 'warning', member: 'success' };

function MemberAvatar({ member }: { member: Member }): ReactElement {
  const { fillClass, color } = TONES[ROLE_TONES[member.role]];
  return (
    <View aria-hidden className={`h-9 w-9 items-center justify-center rounded-full ${fillClass}`}>
      <Text variant="secondary" weight="bold" color={color} maxFontSizeMultiplier={1}>
        {getInitials(member.name)}
      </Text>
    </View>
  );
}

interface MembershipCardProps<Item> {
  items: readonly Item[];
  onSelect: (item: Item) => void;
}

export function MembersCard({ items, onSelect }: MembershipCardProps<Member>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const userId = useSyncState((state) => state.user?.id);
  return (
    <SectionCard icon="people" title={t('members')} detail={String(items.length)}>
      <TruncatedList
        title={t('members')}
        searchLabel={t('search')}
        items={items}
        onSelect={onSelect}
        renderItem={(member, onPress) => (
          <ListRow
            leading={<MemberAvatar member={member} />}
            title={member.userId === userId ? t('you', { name: member.name }) : member.name}
            subtitle={t(`common:roles.${member.role}`)}
            onPress={onPress}
          />
        )}
      />
    </SectionCard>
  );
}

export function InvitesCard({ items, onSelect }: MembershipCardProps<Invite>): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'invite' });
  return (
    <SectionCard icon="hourglass" title={t('pending')} detail={String(items.length)}>
      <TruncatedList
        title={t('pending')}
        searchLabel={t('search')}
        items={items.map((invite) => ({ ...invite, name: formatCode(invite.inviteCode) }))}
        onSelect={onSelect}
        renderItem={(invite, onPress) => (
          <ListRow
            icon={invite.isHandover ? 'key' : 'ticket'}
            title={invite.name}
            subtitle={t('summary', { ...describeInvite(invite) })}
            onPress={onPress}
          />
        )}
      />
    </SectionCard>
  );
}
