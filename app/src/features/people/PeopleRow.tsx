import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useMemberships } from './useMemberships';

/** The row in Settings that opens the People screen. */
export function PeopleRow(): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { members = [], invites = [] } = useMemberships().data ?? {};

  function getSubtitle(): string {
    const people = t('personCount', { count: members.length });
    if (invites.length > 0) return t('rowSummary', { people, count: invites.length });
    return members.length > 1 ? people : t('rowHint');
  }

  return (
    <ListRow
      icon="people"
      title={t('title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('People')}
    />
  );
}
