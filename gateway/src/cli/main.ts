import '@eavelight/core/polyfills';

import { homedir, hostname } from 'node:os';
import { join } from 'node:path';

import { type Command, Option, program } from 'commander';

import packageJson from '../../package.json';
import { describeError, GatewayError } from '../logger';
import { executePairCommand } from './pairCommand';
import { parseServerUrl } from './parseServerUrl';
import { executeRunCommand, type RunCommandOptions } from './runCommand';

const stateDirectoryOption = new Option(
  '--state-directory <path>',
  'where the token, keys and records are kept',
).default(join(homedir(), '.local', 'state', 'eavelight-gateway'));

/** Under sudo, the default directory is root's, which the service never reads. */
function rejectSudo(command: Command): void {
  const isSudo = process.getuid?.() === 0 && Boolean(process.env.SUDO_USER);
  if (isSudo && command.getOptionValueSource('stateDirectory') === 'default') {
    throw new GatewayError('Run this command without sudo, as the user that runs the service.');
  }
}

program
  .name('eavelight-gateway')
  .description('Connects one Eavelight network to its server.')
  .version(packageJson.version);

program
  .command('pair')
  .description('pair this computer with a network')
  .argument('<code...>', 'the pairing code from Settings in the app')
  .requiredOption('--server <url>', "the server's address", parseServerUrl)
  .option('--name <name>', 'the name that the app shows', hostname())
  .addOption(stateDirectoryOption)
  .hook('preAction', rejectSudo)
  .action(executePairCommand);

program
  .command('run')
  .description('run the gateway until it is stopped')
  .option('--server <url>', "the server's address, if it has moved since pairing", parseServerUrl)
  .option('--real-time-clock', 'trust the system clock at boot, because it has a battery', false)
  .addOption(stateDirectoryOption)
  .action((options: RunCommandOptions) => executeRunCommand(options, packageJson.version));

program.parseAsync().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
