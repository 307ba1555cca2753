import type { Group } from '@eavelight/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../controls/Chip';
import { Badge } from '../feedback/Badge';
import { RadioRow } from '../layout/ListRow';
import { ListSheet } from '../overlays/ListSheet';
import { ButtonField } from './ButtonField';

type Target = Pick<Group, 'id' | 'name' | 'kind'>;

interface TargetPickerProps {
  groups: readonly Target[];
  /** Null selects all lights. */
  groupId: string | null;
  hasAllLightsOption?: boolean;
  /** Shows a form field with this label instead of the chip. */
  fieldLabel?: string;
  onChange: (groupId: string | null) => void;
}

/** A chip that names a group or zone and opens a sheet to choose another. */
export function TargetPicker({
  groups,
  groupId,
  hasAllLightsOption = true,
  fieldLabel,
  onChange,
}: TargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const allLights: Target = { id: 'all-lights', name: t('allLights'), kind: 'group' };
  const selectedTarget = groups.find((group) => group.id === groupId) ?? allLights;
  return (
    <>
      {fieldLabel ? (
        <ButtonField
          label={fieldLabel}
          value={selectedTarget.name}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <View className="max-w-48">
          <Chip
            label={selectedTarget.name}
            accessibilityLabel={t('target.label', { name: selectedTarget.name })}
            trailingIcon="chevron-down"
            onPress={() => setIsOpen(true)}
          />
        </View>
      )}
      <ListSheet
        title={t('target.title')}
        searchLabel={t('target.search')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={hasAllLightsOption ? [allLights, ...groups] : groups}
        renderItem={(target) => (
          <RadioRow
            title={target.name}
            trailing={target.kind === 'zone' && <Badge tone="info" label={t('zone')} />}
            isChecked={target === selectedTarget}
            onPress={() => {
              setIsOpen(false);
              onChange(target === allLights ? null : target.id);
            }}
          />
        )}
      />
    </>
  );
}
