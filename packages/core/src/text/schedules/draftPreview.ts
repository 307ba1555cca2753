import type { ScheduleWrite } from '@eavelight/api';
import { compact, sortBy, uniqBy } from 'es-toolkit';

import { getGroupDevices, visitInTimeSlices } from '../../records';
import {
  applyScheduleDrafts,
  findOverlaps,
  getCompiledTable,
  getNextRun,
  getSchedulePlan,
  getStoragePreview,
  type ScheduleOverlap,
  type StoragePreview,
} from '../../schedules';
import { getNameListValues } from '../formatNames';
import { i18n } from '../i18n';
import { describeNextRun } from './describeSchedule';
import { describeValidity } from './describeValidity';
import { formatDate } from './formatDates';
import type { ScheduleContext } from './scheduleContext';

const MAX_DETAILED_OVERLAP_COUNT = 3;

const t = i18n.getFixedT(null, 'schedules');

export interface DraftNotice {
  level: 'warning' | 'info' | 'footnote';
  icon: 'layers' | 'hardware-chip' | 'flash' | 'hourglass-outline' | 'partly-sunny-outline';
  message: string;
}

/** What the user is told before saving. */
export interface DraftPreview {
  firstRun: string;
  /** A few words on the important notices, or an empty string. */
  summary: string;
  notices: DraftNotice[];
}

function getOverlapNotices(overlaps: ScheduleOverlap[], { today }: ScheduleContext): DraftNotice[] {
  const messages: string[] = overlaps.slice(0, MAX_DETAILED_OVERLAP_COUNT).map((overlap) =>
    t(overlap.hasPrecedence ? 'notices.overlapWins' : 'notices.overlapLoses', {
      name: overlap.other.name,
      group: overlap.group.name,
      date: formatDate(overlap.day, today),
      reason: t(`reasons.${overlap.reason}`),
    }),
  );
  const others = overlaps.slice(MAX_DETAILED_OVERLAP_COUNT).map(({ other }) => other);
  if (others.length > 0) messages.push(t('notices.moreOverlaps', getNameListValues(others)));
  return messages.map((message) => ({ level: 'warning', icon: 'layers', message }));
}

function getStorageNotices(storage: StoragePreview, context: ScheduleContext): DraftNotice[] {
  return compact<DraftNotice | false>([
    storage.needsGateway && {
      level: 'warning',
      icon: 'hardware-chip',
      message: t('notices.needsGateway', { count: storage.gatewayDeviceCount }),
    },
    storage.willFlash && { level: 'info', icon: 'flash', message: t('notices.willFlash') },
    storage.willFlashAgain && {
      level: 'info',
      icon: 'flash',
      message: t('notices.willFlashAgain'),
    },
    storage.validUntil !== null && {
      level: 'footnote',
      icon: 'hourglass-outline',
      message: describeValidity(storage.validUntil, context),
    },
    storage.sunRoundingMinutes !== null && {
      level: 'footnote',
      icon: 'partly-sunny-outline',
      message: t('storage.roundedSun', { minutes: storage.sunRoundingMinutes }),
    },
  ]);
}

function describeFlashing({ willFlash, willFlashAgain }: StoragePreview): string {
  if (willFlashAgain) return t('notices.willFlashAgainSummary');
  return willFlash ? t('notices.willFlashSummary') : '';
}

/** Evaluates `drafts` with the saved schedules. Overlaps among the drafts are intended. */
export function getDraftPreview(
  drafts: readonly ScheduleWrite[],
  context: ScheduleContext,
): DraftPreview {
  const { records, now } = context;
  const draftIds = drafts.map(({ id }) => id);
  const draftRecords = applyScheduleDrafts(records, drafts);
  const [firstRun] = sortBy(
    draftIds.map((id) => getNextRun(draftRecords, id, now)),
    [({ running, next }) => (running ?? next)?.startsAt ?? Infinity],
  );
  const allOverlaps = drafts
    .filter(({ enabled }) => enabled)
    .flatMap(({ id }) => findOverlaps(draftRecords, id, now))
    .filter(({ other }) => !draftIds.includes(other.id));
  const overlaps = uniqBy(sortBy(allOverlaps, ['startsAt']), ({ other }) => other.id);
  const storage = getStoragePreview(records, draftRecords, draftIds, now);
  return {
    firstRun: firstRun
      ? describeNextRun(firstRun, context, 'firstRun')
      : t('firstRun.nothingChosen'),
    summary: compact([
      storage.needsGateway && t('badges.needsGateway'),
      overlaps.length > 0 && t('notices.overlapSummary', { count: overlaps.length }),
      describeFlashing(storage),
    ]).join(' · '),
    notices: [...getOverlapNotices(overlaps, context), ...getStorageNotices(storage, context)],
  };
}

/** Fills the caches of `getDraftPreview` in time slices. A large site has hundreds of tables. */
export function prepareDraftPreview(
  drafts: readonly ScheduleWrite[],
  { records, today }: ScheduleContext,
  signal: AbortSignal,
): Promise<void> {
  const { calendar, getDeviceSet } = getSchedulePlan(applyScheduleDrafts(records, drafts));
  function prepareGroup(groupId: string): void {
    for (const { id, scheduleSupport } of getGroupDevices(records, groupId)) {
      if (scheduleSupport === 'scheduler') getCompiledTable(getDeviceSet(id), calendar, today);
    }
  }
  return visitInTimeSlices(
    new Set(drafts.flatMap(({ groupIds }) => groupIds)),
    prepareGroup,
    signal,
  );
}
