export { runDaemon } from './daemon';
export { pairGateway } from './pairing';
export type { GatewayOptions } from './session';
export type { GatewayClock } from './time/gatewayClock';
