export { createPhoneBleCentral } from './phoneBleCentral';
