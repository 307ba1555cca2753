import { buildSchedule } from '../../../../test/factories';
import { createEpochDay } from '../location';
import { sortByUpcomingDate } from './upcomingDates';

it('sorts daily schedules first, then the current season, then by the next date', () => {
  const schedules = [
    { name: 'Daily', enabled: false },
    { name: 'Winter', repeat: 'seasonal', dateFrom: '11-15', dateTo: '01-10' },
    { name: 'Christmas', repeat: 'holiday', holidayCode: 'christmas' },
    { name: 'Leap day', repeat: 'yearly', dateFrom: '02-29' },
    { name: 'Anniversary', repeat: 'yearly', dateFrom: '12-19' },
  ].map((fields) => buildSchedule(fields));

  expect(sortByUpcomingDate([...schedules].reverse(), createEpochDay(2027, 12, 20))).toEqual(
    schedules,
  );
});

it('sorts February 29 by its run on February 28 of a common year', () => {
  const schedules = ['02-29', '03-01'].map((dateFrom) =>
    buildSchedule({ repeat: 'yearly', dateFrom }),
  );

  expect(sortByUpcomingDate(schedules, createEpochDay(2027, 1, 15))).toEqual(schedules);
});
