import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '../../components';

interface SelectionBarProps {
  selectedCount: number;
  selectableCount: number;
  areAllSelected: boolean;
  onChange: (areAllSelected: boolean) => void;
}

export function SelectionBar({
  selectedCount,
  selectableCount,
  areAllSelected,
  onChange,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation('devices', { keyPrefix: 'list' });
  return (
    <View className="min-h-11 flex-row items-center gap-2 pl-4 pr-0.5">
      <Text aria-live="polite" weight="semibold" className="flex-1">
        {t('selectedCount', { count: selectedCount })}
      </Text>
      {selectableCount > 1 && (
        <Button
          variant="link"
          label={areAllSelected ? t('selectNone') : t('selectAll', { count: selectableCount })}
          onPress={() => onChange(!areAllSelected)}
        />
      )}
    </View>
  );
}
