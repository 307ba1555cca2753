export type * from './platformServices';
export { ServicesContext, useServices } from './ServicesContext';
