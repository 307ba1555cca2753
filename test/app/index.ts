export { buildRooflineLayout } from '../controller/simulatedNetwork';
export * from './interactions';
export * from './renderApp';
