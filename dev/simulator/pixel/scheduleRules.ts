import {
  MICRODEGREES_PER_DEGREE,
  type Rule,
  type RuleAction,
  type RulesTable,
} from '@eavelight/controller';
import {
  createScheduleCalendar,
  createTimeline,
  createZoneRules,
  formatTimeOfDay,
  type ScheduleCalendar,
  type ScheduleTiming,
  type Timeline,
} from '@eavelight/core';
import { millisecondsInMinute } from 'date-fns/constants';

export interface RuleSchedule extends ScheduleTiming {
  action: RuleAction;
}

function formatRuleDate({ month, dayOfMonth }: Rule['dateFrom']): string {
  return [month, dayOfMonth].map((value) => String(value).padStart(2, '0')).join('-');
}

/** The rule's index serves as its ID and as the code of its holiday dates. */
function convertToSchedule(rule: Rule, index: number): RuleSchedule {
  const id = String(index).padStart(3, '0');
  const isFixedStart = rule.startKind === 'time';
  return {
    ...rule,
    id,
    enabled: true,
    createdAt: new Date(rule.creationRank).toISOString(),
    startTime: formatTimeOfDay(isFixedStart ? rule.startMinute : 0),
    offsetMin: isFixedStart ? 0 : rule.startMinute,
    endKind: rule.endKind === 'sunrise' ? 'sunrise' : 'time',
    endTime: rule.endKind === 'time' ? formatTimeOfDay(rule.endMinute) : null,
    dateFrom: formatRuleDate(rule.dateFrom),
    dateTo: formatRuleDate(rule.dateTo),
    holidayCode: id,
  };
}

function createStoredCalendar(table: RulesTable): ScheduleCalendar {
  const convertToDegrees = (microdegrees: number): number | null =>
    table.hasCoordinates ? microdegrees / MICRODEGREES_PER_DEGREE : null;
  const coordinates = {
    latitude: convertToDegrees(table.latitudeMicrodegrees),
    longitude: convertToDegrees(table.longitudeMicrodegrees),
  };
  const offsetChanges = table.offsetChanges.map(({ unixMinute, offset }) => ({
    time: unixMinute * millisecondsInMinute,
    offset,
  }));
  return {
    ...createScheduleCalendar(coordinates, createZoneRules(table.initialOffset, offsetChanges)),
    getHolidayDays: (code) => table.rules[Number(code)]?.holidayDays ?? [],
  };
}

/** Evaluates the table from its own contents, without a time zone database or holiday rules. */
export function createRulesTimeline(table: RulesTable): Timeline<RuleSchedule> {
  return createTimeline(table.rules.map(convertToSchedule), createStoredCalendar(table));
}
