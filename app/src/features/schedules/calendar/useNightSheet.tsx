import type { Group } from '@eavelight/api';
import type { EpochDay } from '@eavelight/core';
import { formatDay } from '@eavelight/core/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Sheet, useSheet } from '../../../components';
import { NightDetails } from './NightDetails';

interface NightSheetControls {
  nightSheet: ReactNode;
  showNight: (day: EpochDay) => void;
}

/** The sheet that says what runs on `group` in one night, and why. Render `nightSheet`. */
export function useNightSheet(group: Group): NightSheetControls {
  const navigation = useNavigation();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [day, setDay] = useState<EpochDay | null>(null);
  return {
    nightSheet: day !== null && (
      <Sheet {...sheetProps} title={formatDay(day, 'EEEE, MMMM d')}>
        <NightDetails
          group={group}
          day={day}
          onDayChange={setDay}
          onOpenEditor={(params) => closeSheet(() => navigation.navigate('ScheduleEditor', params))}
        />
      </Sheet>
    ),
    showNight: (selectedDay) => {
      setDay(selectedDay);
      openSheet();
    },
  };
}
