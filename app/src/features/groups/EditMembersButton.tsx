import type { Group } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { usePermission } from '../../sync';

export function EditMembersButton({ group: { id, kind } }: { group: Group }): ReactElement | null {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const canCommission = usePermission('commission');
  if (!canCommission) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      label={t(`${kind}.editMembers`)}
      onPress={() => navigation.navigate('GroupEditor', { kind, groupId: id })}
    />
  );
}
