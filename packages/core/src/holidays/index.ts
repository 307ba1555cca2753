export * from './catalog';
export * from './holidayDays';
