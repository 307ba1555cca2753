import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startSimulatorServer } from './server';
import { getErrorMessage } from './server/getErrorMessage';

const argumentsSchema = z.object({
  port: z.coerce.number().int().min(0).max(65_535).default(5080),
  'api-url': z.url().optional(),
  'state-file': z.string().optional(),
  latency: z.enum(['realistic', 'none']).optional(),
});

const environmentSchema = z.object({ DEV_HOST: z.string().trim().optional() });

async function main(): Promise<void> {
  const optionNames = Object.keys(argumentsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' as const }])),
  });
  const options = argumentsSchema.parse(values);
  const server = await startSimulatorServer({
    port: options.port,
    host: environmentSchema.parse(process.env).DEV_HOST || undefined,
    apiUrl: options['api-url'],
    stateFile: options['state-file'],
    latency: options.latency,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Simulator listening on ${server.url}`);
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
