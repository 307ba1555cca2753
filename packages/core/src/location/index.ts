export * from './coordinates';
export * from './epochDay';
export * from './localTime';
export * from './sun';
export * from './timezone';
export * from './zoneRules';
