import { type EpochDay, getHolidayEffect, getHolidayRange, type Holiday } from '@eavelight/core';
import { formatDayRange } from '@eavelight/core/text';
import { difference, union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CheckboxRow,
  GradientSwatch,
  Icon,
  type IconName,
  ListRow,
  SectionCard,
  useIsLargeText,
} from '../../../components';

interface HolidayChecklistProps {
  title: string;
  icon: IconName;
  holidays: readonly Holiday[];
  today: EpochDay;
  selectedCodes: readonly string[];
  /** Holidays that the groups already have, and that cannot be selected again. */
  scheduledCodes: readonly string[];
  onChange: (selectedCodes: string[]) => void;
}

export function HolidayChecklist({
  title,
  icon,
  holidays,
  today,
  selectedCodes,
  scheduledCodes,
  onChange,
}: HolidayChecklistProps): ReactElement {
  const { t } = useTranslation('schedules');
  const isLargeText = useIsLargeText();
  const availableCodes = difference(
    holidays.map(({ code }) => code),
    scheduledCodes,
  );
  const isAllSelected = availableCodes.every((code) => selectedCodes.includes(code));
  const toggleAllLabel = t(isAllSelected ? 'groups.clear' : 'groups.selectAll');

  function setSelected(codes: string[], isSelected: boolean): void {
    onChange(isSelected ? union(selectedCodes, codes) : difference(selectedCodes, codes));
  }

  function renderRow(holiday: Holiday): ReactElement {
    const { code, name } = holiday;
    const swatch = !isLargeText && (
      <GradientSwatch colors={getHolidayEffect(code)?.colors ?? []} size={36} />
    );
    if (scheduledCodes.includes(code)) {
      return (
        <View key={code} className="py-1">
          <ListRow
            leading={<Icon name="checkmark-done" size={26} color="success" />}
            title={name}
            subtitle={t('shortcuts.alreadyScheduled')}
            trailing={swatch}
          />
        </View>
      );
    }
    const range = getHolidayRange(code, holiday, today);
    return (
      <CheckboxRow
        key={code}
        title={name}
        subtitle={range ? formatDayRange(range) : undefined}
        trailing={swatch}
        isChecked={selectedCodes.includes(code)}
        onChange={(isChecked) => setSelected([code], isChecked)}
      />
    );
  }

  return (
    <SectionCard
      icon={icon}
      title={title}
      trailing={
        availableCodes.length > 0 && (
          <Button
            variant="link"
            label={toggleAllLabel}
            accessibilityLabel={`${toggleAllLabel}: ${title}`}
            className="-my-3 -mr-3"
            onPress={() => setSelected(availableCodes, !isAllSelected)}
          />
        )
      }
    >
      <View className="-my-1.5">{holidays.map(renderRow)}</View>
    </SectionCard>
  );
}
