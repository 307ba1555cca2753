export { createScheduleRunner } from './scheduleRunner';
