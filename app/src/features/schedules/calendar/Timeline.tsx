import {
  formatTimeOfDay,
  getSegmentExtent,
  type getTimelineRange,
  type MinuteRange,
  type Night,
} from '@eavelight/core';
import { formatShortTime } from '@eavelight/core/text';
import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, useIsLargeText } from '../../../components';
import { ActionBar } from '../ActionSwatch';

const MAX_TICK_LABEL_COUNT = 5;
const MAX_LARGE_TICK_LABEL_COUNT = 3;
const MIN_SEGMENT_OPACITY = 0.5;

/** The hour labels above one or more `NightTrack`s of the same width. */
export function TimelineAxis({
  range: { tickMinutes },
}: {
  range: ReturnType<typeof getTimelineRange>;
}): ReactElement {
  const maxLabelCount = useIsLargeText() ? MAX_LARGE_TICK_LABEL_COUNT : MAX_TICK_LABEL_COUNT;
  const labelInterval = Math.ceil(tickMinutes.length / maxLabelCount);
  const lastIndex = tickMinutes.length - 1;

  function getAlignmentClass(index: number): string {
    if (index === 0) return 'items-start';
    return index === lastIndex ? '-ml-16 items-end' : '-ml-8 items-center';
  }

  return (
    <View aria-hidden className="h-5">
      {tickMinutes.map(
        (minute, index) =>
          index % labelInterval === 0 && (
            <View
              key={minute}
              className={`absolute w-16 ${getAlignmentClass(index)}`}
              style={{ left: `${(100 * index) / lastIndex}%` }}
            >
              <Text variant="caption" weight="medium" color="muted" maxFontSizeMultiplier={1.2}>
                {formatShortTime(formatTimeOfDay((minute + minutesInDay) % minutesInDay))}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

/** One night's segments in their colors. A lower brightness is drawn dimmer. */
export function NightTrack({ night, range }: { night: Night; range: MinuteRange }): ReactElement {
  return (
    <View
      className={`h-4 overflow-hidden rounded-full px-px ${night.segments.length > 0 ? 'bg-preview' : 'bg-inset'}`}
    >
      <View className="flex-1">
        {night.segments.map((segment) => {
          const { left, width } = getSegmentExtent(segment, range);
          const brightness = segment.schedule.state.brightness / 100;
          const opacity = MIN_SEGMENT_OPACITY + (1 - MIN_SEGMENT_OPACITY) * brightness;
          return (
            <View
              key={segment.startsAt}
              className="absolute inset-y-0.5 min-w-1.5 px-px"
              style={{ left: `${100 * left}%`, width: `${100 * width}%` }}
            >
              <ActionBar action={segment.schedule} style={{ flex: 1, opacity }} />
            </View>
          );
        })}
      </View>
    </View>
  );
}
