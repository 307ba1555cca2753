import {
  type CalendarMonth,
  type EpochDay,
  getWeekdayIndex,
  WEEKDAY_DISPLAY_ORDER,
} from '@eavelight/core';
import { describeNight, formatDay, formatWeekday } from '@eavelight/core/text';
import { clsx } from 'clsx';
import type { KeyboardEvent, ReactElement } from 'react';

import { getAppearanceBackground } from '../../components';

const DAY_OFFSETS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7,
  PageUp: -28,
  PageDown: 28,
};

interface DaySelection {
  today: EpochDay;
  selectedDay: EpochDay;
  onSelect: (day: EpochDay) => void;
}

function Month({
  month: { firstDay, nights },
  today,
  selectedDay,
  onSelect,
}: DaySelection & { month: CalendarMonth }): ReactElement {
  const firstColumn = WEEKDAY_DISPLAY_ORDER.indexOf(getWeekdayIndex(firstDay)) + 1;
  return (
    <div>
      <h3 className="mb-1 text-secondary font-semibold">
        {formatDay(firstDay, 'MMMM')}{' '}
        <span className="font-medium text-muted">{formatDay(firstDay, 'yyyy')}</span>
      </h3>
      <div className="grid grid-cols-7 gap-0.5 text-center text-caption">
        {WEEKDAY_DISPLAY_ORDER.map((index) => (
          <span key={index} aria-hidden className="text-muted">
            {formatWeekday(index, 'EEEEE')}
          </span>
        ))}
        {nights.map((night, index) => {
          const { day, mainSchedule } = night;
          const isDatedSchedule = mainSchedule !== null && mainSchedule.repeat !== 'daily';
          return (
            <button
              key={day}
              type="button"
              data-day={day}
              disabled={day < today}
              tabIndex={day === selectedDay ? 0 : -1}
              aria-label={describeNight(night)}
              aria-pressed={day === selectedDay}
              aria-current={day === today ? 'date' : undefined}
              onClick={() => onSelect(day)}
              className={clsx(
                'flex h-6 flex-col items-center justify-center rounded px-0.5 outline-offset-0 enabled:hover:bg-track disabled:opacity-40 aria-pressed:!bg-primary aria-pressed:text-on-solid max-xl:h-9',
                isDatedSchedule && 'font-bold',
                day === today && 'ring-1 ring-accent',
              )}
              style={index === 0 ? { gridColumnStart: firstColumn } : undefined}
            >
              {index + 1}
              <span
                className={clsx(
                  'rounded-full',
                  isDatedSchedule
                    ? 'h-1.5 w-full ring-1 ring-inset ring-black/10'
                    : 'my-px h-1 w-2',
                )}
                style={
                  mainSchedule
                    ? { background: getAppearanceBackground(mainSchedule, 90) }
                    : undefined
                }
              />
            </button>
          );
        })}
      </div>
    </div>
  );
}

export function YearGrid({
  months,
  ...selection
}: DaySelection & { months: readonly CalendarMonth[] }): ReactElement {
  function moveSelection(event: KeyboardEvent): void {
    const offset = DAY_OFFSETS[event.key];
    if (offset === undefined) return;
    event.preventDefault();
    const button = event.currentTarget.querySelector<HTMLElement>(
      `[data-day="${selection.selectedDay + offset}"]:enabled`,
    );
    button?.focus();
    button?.click();
  }

  return (
    <div
      role="group"
      aria-label="Nights. Use the arrow keys to move."
      className="grid grid-cols-3 gap-x-6 gap-y-3 xl:grid-cols-4"
      onKeyDown={moveSelection}
    >
      {months.map((month) => (
        <Month key={month.firstDay} month={month} {...selection} />
      ))}
    </div>
  );
}
