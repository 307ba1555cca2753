import {
  buildEveryEveningSchedule,
  buildHolidaySchedules,
  getHolidayEffect,
  getScheduledHolidayCodes,
  getSchedulePlan,
  HOLIDAYS,
} from '@eavelight/core';
import { difference, partition, xor } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, House, SwitchRow } from '../../../components';
import { EFFECT_PREVIEW_STATE } from '../../effects/unsavedEffects';
import { GroupsField } from '../drafts/GroupsField';
import { useScheduleContext } from '../useScheduleContext';
import { HolidayChecklist } from './HolidayChecklist';
import { ShortcutScreen } from './ShortcutScreen';
import { useShortcutOptions } from './useShortcutOptions';

const [POPULAR_HOLIDAYS, OTHER_HOLIDAYS] = partition(
  HOLIDAYS,
  ({ isPreselected }) => isPreselected,
);

const INITIAL_CODES = POPULAR_HOLIDAYS.map(({ code }) => code);

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation('schedules');
  const { records, today } = useScheduleContext();
  const { options, setGroupIds } = useShortcutOptions(records);
  const [selectedCodes, setSelectedCodes] = useState(INITIAL_CODES);
  const [isEveningSelected, setIsEveningSelected] = useState(false);
  const scheduledCodes = getScheduledHolidayCodes(records, options.groupIds);
  const hasDailySchedule = options.groupIds
    .map(getSchedulePlan(records).getGroupSet)
    .some(({ schedules }) => schedules.some(({ repeat }) => repeat === 'daily'));
  const includesEvening = isEveningSelected && !hasDailySchedule;
  const drafts = useMemo(
    () => [
      ...(includesEvening
        ? [buildEveryEveningSchedule(records, t('add.everyEvening'), options)]
        : []),
      ...buildHolidaySchedules(records, selectedCodes, options),
    ],
    [records, selectedCodes, includesEvening, options, t],
  );
  const checklistProps = { today, selectedCodes, scheduledCodes, onChange: setSelectedCodes };
  return (
    <ShortcutScreen
      title={t('add.holidays')}
      saveLabel={t('shortcuts.saveHolidays', {
        count: difference(selectedCodes, scheduledCodes).length,
      })}
      drafts={drafts}
      hasChanges={xor(selectedCodes, INITIAL_CODES).length > 0}
    >
      <Card isPadded={false}>
        <House state={EFFECT_PREVIEW_STATE} effect={getHolidayEffect('independence_day')} />
        <View className="gap-3 p-3">
          <GroupsField groupIds={options.groupIds} onChange={setGroupIds} />
          {!hasDailySchedule && (
            <SwitchRow
              title={t('shortcuts.otherEvenings')}
              subtitle={t('add.everyEveningDetail')}
              isChecked={isEveningSelected}
              onChange={setIsEveningSelected}
            />
          )}
        </View>
      </Card>
      <HolidayChecklist
        {...checklistProps}
        icon="star"
        title={t('shortcuts.popularHolidays')}
        holidays={POPULAR_HOLIDAYS}
      />
      <HolidayChecklist
        {...checklistProps}
        icon="gift"
        title={t('shortcuts.otherHolidays')}
        holidays={OTHER_HOLIDAYS}
      />
    </ShortcutScreen>
  );
}
