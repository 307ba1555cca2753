import type { Role } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '../../components';

const ROLES: readonly Role[] = ['member', 'installer', 'owner'];

interface RoleOptionsProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  return (
    <View role="radiogroup">
      {ROLES.map((role) => (
        <RadioRow
          key={role}
          title={t(`common:roles.${role}`)}
          subtitle={t(`roleDetails.${role}`)}
          isChecked={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}
