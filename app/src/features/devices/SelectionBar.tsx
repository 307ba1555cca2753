import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, MAX_BAR_FONT_SCALE, MaxFontScaleContext, Text } from '../../components';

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
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Text aria-live="polite" weight="semibold">
          {t('selectedCount', { count: selectedCount })}
        </Text>
        {selectableCount > 1 && (
          <Button
            variant="link"
            className="-mx-3.5"
            label={areAllSelected ? t('selectNone') : t('selectAll', { count: selectableCount })}
            onPress={() => onChange(!areAllSelected)}
          />
        )}
      </MaxFontScaleContext>
    </View>
  );
}
