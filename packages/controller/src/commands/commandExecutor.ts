import type { Command, CommandResult, Device, SetStateCommand } from '@eavelight/api';
import { deriveGroupState, getTargetDevices, planVoicePhrase } from '@eavelight/core';
import { HealthAttentionSet, HealthAttentionStatus, isMeshError } from '@eavelight/mesh';

import { getIds } from '../collections';
import { COMMAND_DELAY, type ControllerContext, type ScheduleRunner } from '../context';
import { CommandError } from './commandError';
import { CommandQueue, type Execution, type ExecutionOptions } from './commandQueue';
import { DragPacer } from './dragPacer';
import type { MessageDelivery } from './messageDelivery';
import { planStateChange } from './planStateChange';
import type { StateSender } from './stateSender';

export const BLINK_SECONDS = 5;

export interface CommandExecutorOptions extends Pick<
  ControllerContext,
  'host' | 'link' | 'status'
> {
  delivery: MessageDelivery;
  sender: StateSender;
  scheduleRunner: ScheduleRunner;
  reportError: (error: unknown) => void;
}

interface Transmission extends CommandResult {
  /** The devices of the last messages. Their acknowledgment shows that the proxy received all. */
  lastDevices?: readonly Device[];
}

function createOutOfRangeError(cause?: unknown): CommandError {
  return new CommandError('gateway_out_of_range', 'No mesh proxy is connected.', { cause });
}

/** Carries out the commands of the app's screens and of the relay. */
export class CommandExecutor {
  private readonly dragPacer: DragPacer;
  private readonly queue: CommandQueue<Transmission>;
  private lastExecution: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: CommandExecutorOptions) {
    this.dragPacer = new DragPacer(options.link);
    this.queue = new CommandQueue({
      executeCommand: (command, execution) => this.dispatchCommand(command, execution),
      getDragIntervalMs: () => this.dragPacer.getIntervalMs(),
    });
  }

  /** Resolves once the command is transmitted; retries continue afterwards. */
  executeCommand(command: Command, options: ExecutionOptions = {}): Promise<CommandResult> {
    const execution = this.runCommand(command, options);
    this.lastExecution = Promise.allSettled([execution]);
    return execution;
  }

  /** Resolves when the commands so far have settled. */
  async waitUntilIdle(): Promise<void> {
    await this.lastExecution;
  }

  /** Commands are never kept for a later connection. */
  cancelPendingCommands(): void {
    this.queue.rejectPending(createOutOfRangeError());
    this.dragPacer.endDrag();
    this.options.delivery.cancelAllRetries();
  }

  private async runCommand(command: Command, options: ExecutionOptions): Promise<CommandResult> {
    const { summary, lastDevices } = await this.queue
      .enqueueCommand(command, options)
      .catch((error: unknown) => {
        throw isMeshError(error) ? createOutOfRangeError(error) : error;
      });
    if (options.awaitsAcknowledgment && lastDevices) {
      const isConnected = await this.options.delivery.waitForAcknowledgment(lastDevices);
      if (!isConnected) throw createOutOfRangeError();
    }
    return { summary };
  }

  private async dispatchCommand(command: Command, execution: Execution): Promise<Transmission> {
    const { link } = this.options;
    if (!link.isConnected()) throw createOutOfRangeError();
    const waitMs = link.getLimiter()?.getInteractiveWaitMs() ?? 0;
    if (performance.now() + waitMs > (execution.deadline ?? Infinity)) {
      throw new CommandError(
        'command_expired',
        `A limiter wait of ${waitMs} ms exceeds the deadline.`,
      );
    }
    switch (command.kind) {
      case 'voicePhrase':
        return this.executeVoicePhrase(command.phrase, execution);
      case 'setState':
        return this.setState(command, execution);
      case 'blink':
        this.blinkDevice(command.deviceId);
        break;
      case 'resumeSchedule':
        await this.options.scheduleRunner.resumeSchedule(command.target);
    }
    return { summary: null };
  }

  private async setState(
    command: SetStateCommand,
    { signal, onTransmit }: Execution,
    summary: string | null = null,
  ): Promise<Transmission> {
    const { delivery, host, sender, status } = this.options;
    const { target, isFinal, previewEffect } = command;
    const records = host.getRecords();
    const table = target.kind === 'group' ? records.groups : records.devices;
    if (target.kind !== 'network' && !table[target.id]) {
      throw new CommandError('not_found', `No ${target.kind} has the ID ${target.id}.`);
    }
    if (!isFinal) this.dragPacer.continueDrag();
    const initialPduCount = delivery.sentPduCount;
    const origin = isFinal ? 'local' : 'transient';
    const operations = planStateChange(records, command, status.getDisplayedState);
    for (const operation of operations) {
      let isTransmitted = false;
      try {
        await sender.sendOperation(operation, {
          isFinal,
          signal,
          previewEffect,
          delay: COMMAND_DELAY,
          onTransmit() {
            isTransmitted = true;
            onTransmit?.({ summary });
          },
        });
        isTransmitted = true;
      } finally {
        // The lights obey the first transmission, even if its repetitions fail.
        if (isTransmitted) status.applyChange(getIds(operation.devices), operation.change, origin);
      }
    }
    if (isFinal) this.dragPacer.endDrag();
    else this.dragPacer.recordPduCount(delivery.sentPduCount - initialPduCount);
    return { summary, lastDevices: operations.at(-1)?.devices };
  }

  private blinkDevice(deviceId: string): void {
    const { host, link, reportError } = this.options;
    const device = host.getRecords().devices[deviceId];
    if (!device) throw new CommandError('not_found', `No device has the ID ${deviceId}.`);
    const payload = HealthAttentionSet.encode({ attention: BLINK_SECONDS });
    link
      .request(device.meshAddress, payload, (response) => HealthAttentionStatus.decode(response), {
        priority: 'interactive',
      })
      .catch(reportError);
  }

  private async executeVoicePhrase(phrase: string, execution: Execution): Promise<CommandResult> {
    const { host, status } = this.options;
    const records = host.getRecords();
    const plan = planVoicePhrase(phrase, {
      records,
      getState: (target) =>
        deriveGroupState(getTargetDevices(records, target), status.getDisplayedState),
    });
    if (!plan.isUnderstood) {
      throw new CommandError(plan.errorCode, `The phrase was rejected with ${plan.errorCode}.`);
    }
    for (const command of plan.commands) await this.setState(command, execution, plan.summary);
    return { summary: plan.summary };
  }
}
