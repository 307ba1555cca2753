import { sortByUpcomingDate } from '@eavelight/core';
import { describeValidity, formatValidUntil } from '@eavelight/core/text';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  FloatingAddButton,
  Screen,
  showOptionsMenu,
  TitleHeader,
  useSearch,
} from '../../../components';
import { SyncIndicator } from '../../networks/SyncIndicator';
import { useCalendarGroup } from '../calendar/useCalendarGroup';
import { WeekCard } from '../calendar/WeekCard';
import { useScheduleContext } from '../useScheduleContext';
import { NoGroups, NoSchedules } from './EmptyStates';
import { RetryBanner } from './RetryBanner';
import { ScheduleList } from './ScheduleList';
import { StorageFootnotes } from './StorageFootnotes';
import { useAddOptions } from './useAddOptions';
import { useStorageSummary } from './useStorageSummary';

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation('schedules');
  const context = useScheduleContext();
  const { records, now, timezone, today } = context;
  const { group, ...groupSelection } = useCalendarGroup(records);
  const addOptions = useAddOptions(group?.id);
  const schedules = useMemo(
    () => sortByUpcomingDate(Object.values(records.schedules), today),
    [records.schedules, today],
  );
  const storage = useStorageSummary(schedules, now);
  const { validUntil, isSynced } = storage;
  const isExpired = validUntil !== null && validUntil <= now;
  const { matches, isSearching, searchField, noMatchesMessage } = useSearch(schedules, t('search'));
  const subtitle =
    validUntil === null || isExpired || !isSynced
      ? undefined
      : t('storage.headline', { date: formatValidUntil(validUntil, timezone) });
  const header = (
    <TitleHeader title={t('title')} subtitle={subtitle}>
      <SyncIndicator />
    </TitleHeader>
  );

  if (schedules.length === 0) {
    return (
      <Screen header={header}>
        {group ? <NoSchedules addOptions={addOptions} /> : <NoGroups />}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      floating={
        group && (
          <FloatingAddButton
            label={t('add.title')}
            onPress={() => showOptionsMenu(t('add.title'), addOptions)}
          />
        )
      }
    >
      <ScheduleList
        schedules={matches}
        emptyMessage={noMatchesMessage}
        header={
          <>
            <RetryBanner schedules={schedules} now={now} />
            {isExpired && (
              <Banner icon="hourglass" message={describeValidity(validUntil, context)} />
            )}
            {searchField}
            {group && !isSearching && <WeekCard group={group} {...groupSelection} />}
          </>
        }
        footer={!isSearching && !isExpired && <StorageFootnotes {...storage} />}
      />
    </Screen>
  );
}
