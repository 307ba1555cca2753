import { ApiError } from '@eavelight/api';

import { GatewayError } from '../logger';
import { pairGateway } from '../pairing';

export interface PairCommandOptions {
  server: string;
  name: string;
  stateDirectory: string;
}

function describePairingFailure({ code, fields, message }: ApiError, serverUrl: string): string {
  switch (code) {
    case 'invalid_code':
      return `${message} Get a new one from Settings in the app.`;
    case 'unreachable':
    case 'timeout':
      return `Could not reach ${serverUrl}. Check the address and the internet connection. ${message}`;
    case 'unexpected_response':
      return `${serverUrl} did not answer as an Eavelight server. Check the address.`;
    default:
      return [message, ...fields.map((each) => `${each.field}: ${each.message}`)].join('\n');
  }
}

/** A code that is typed with a space arrives as several `codeParts`. */
export async function executePairCommand(
  codeParts: string[],
  { server: serverUrl, name, stateDirectory }: PairCommandOptions,
): Promise<void> {
  try {
    await pairGateway({ serverUrl, code: codeParts.join(''), name, stateDirectory });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new GatewayError(describePairingFailure(error, serverUrl));
  }
  console.log(`Paired as "${name}". It appears online in the app while the service is running.`);
}
