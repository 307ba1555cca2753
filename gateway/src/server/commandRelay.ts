import type { CommandAcknowledgment, CommandResult, RelayedCommand } from '@eavelight/api';
import { CommandError, type Controller } from '@eavelight/controller';
import { getTargetKey } from '@eavelight/core';

const MAX_SEQUENCE_ENTRY_COUNT = 10_000;

interface CommandRelayOptions {
  getController: () => Pick<Controller, 'executeCommand'> | null;
  getServerTime: () => number | null;
  /** Waits for announced records, because a command may name a group or effect that is new. */
  waitForRecords: () => Promise<void>;
  onError: (error: unknown) => void;
}

/** One sender's commands to different targets may arrive in any order. */
function getSequenceKey({ senderId, command }: RelayedCommand): string {
  if ('target' in command) return `${senderId} ${getTargetKey(command.target)}`;
  return `${senderId} ${JSON.stringify(command)}`;
}

/** Passes relayed commands to the controller, unless they are expired or out of order. */
export class CommandRelay {
  /** Ordered from least to most recently used. */
  private readonly lastSequences = new Map<string, number>();
  private recordsWait: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: CommandRelayOptions) {}

  /** Never rejects. A failure has no summary, so that the server words it for the user. */
  async handleCommand(relayed: RelayedCommand): Promise<CommandAcknowledgment> {
    try {
      return { errorCode: null, summary: (await this.executeCommand(relayed)).summary };
    } catch (error) {
      if (error instanceof CommandError) return { errorCode: error.code, summary: null };
      this.options.onError(error);
      return { errorCode: 'service_unavailable', summary: null };
    }
  }

  private async executeCommand(relayed: RelayedCommand): Promise<CommandResult> {
    const deadline = this.getDeadline(relayed);
    this.recordSequence(relayed);
    await this.waitForRecordsInOrder();
    const controller = this.options.getController();
    if (!controller) throw new CommandError('gateway_out_of_range', 'No controller is running.');
    // A command that has started is finished, so the server must not report it as expired.
    return new Promise((resolve, reject) => {
      controller.executeCommand(relayed.command, { deadline, onTransmit: resolve }).then(resolve, reject);
    });
  }

  /** Converts `expiresAt` from the server's clock to that of `performance.now()`. */
  private getDeadline({ expiresAt }: RelayedCommand): number {
    const remainingMs = Date.parse(expiresAt) - (this.options.getServerTime() ?? Infinity);
    if (remainingMs > 0) return performance.now() + remainingMs;
    throw new CommandError('command_expired', `expiresAt ${expiresAt} may have passed.`);
  }

  private recordSequence(relayed: RelayedCommand): void {
    const { lastSequences } = this;
    const { sequence } = relayed;
    const key = getSequenceKey(relayed);
    const lastSequence = lastSequences.get(key) ?? -Infinity;
    if (sequence <= lastSequence) {
      throw new CommandError('command_expired', `sequence ${sequence} follows ${lastSequence}.`);
    }
    lastSequences.delete(key);
    lastSequences.set(key, sequence);
    const [oldestKey = key] = lastSequences.keys();
    if (lastSequences.size > MAX_SEQUENCE_ENTRY_COUNT) lastSequences.delete(oldestKey);
  }

  /** Resolves no earlier than the previous command's wait. */
  private waitForRecordsInOrder(): Promise<unknown> {
    const ownWait = this.options.waitForRecords();
    return (this.recordsWait = this.recordsWait.then(() => ownWait));
  }
}
