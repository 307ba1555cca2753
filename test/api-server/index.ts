export { saveSession as seedSession } from '../../app/src/sync/account/session';
export { ApiServer, type NetworkSeed, startApiServer } from './apiServer';
export type { Fault, FaultInjector, ReceivedRequest } from './faults';
