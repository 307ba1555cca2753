import { formatTimeOfDay, getSegmentExtent, getTimelineRange, type Night } from '@eavelight/core';
import { describeNight, formatDay, formatShortTime } from '@eavelight/core/text';
import { minutesInDay } from 'date-fns/constants';
import { Fragment, type ReactElement } from 'react';

import { getAppearanceBackground } from '../../components';

export function Timeline({ nights }: { nights: readonly Night[] }): ReactElement {
  const range = getTimelineRange(nights);
  return (
    <div className="grid grid-cols-[auto_1fr] items-center gap-x-2.5 gap-y-1.5 text-caption text-muted">
      <div aria-hidden className="col-start-2 flex justify-between">
        {range.tickMinutes.map((minute) => (
          <span
            key={minute}
            className="flex w-0 justify-center whitespace-nowrap first:justify-start last:justify-end"
          >
            {formatShortTime(formatTimeOfDay((minute + minutesInDay) % minutesInDay))}
          </span>
        ))}
      </div>
      {nights.map((night) => (
        <Fragment key={night.day}>
          <span aria-hidden>{formatDay(night.day, 'EEE d')}</span>
          <div
            role="img"
            aria-label={describeNight(night)}
            className="relative h-4 rounded-full bg-preview"
          >
            {night.segments.map((segment) => {
              const { left, width } = getSegmentExtent(segment, range);
              return (
                <span
                  key={segment.startsAt}
                  className="absolute inset-y-0.5 min-w-1 rounded-full"
                  style={{
                    left: `${100 * left}%`,
                    width: `calc(${100 * width}% - 1px)`,
                    background: getAppearanceBackground(segment.schedule, 90),
                  }}
                />
              );
            })}
          </div>
        </Fragment>
      ))}
    </div>
  );
}
