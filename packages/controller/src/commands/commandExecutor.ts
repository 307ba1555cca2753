import type { Command, CommandResult, SetStateCommand } from '@eavelight/api';
import { deriveGroupState, getTargetDevices, planVoicePhrase } from '@eavelight/core';
import { HealthAttentionSet, HealthAttentionStatus, isMeshError } from '@eavelight/mesh';

import { getIds } from '../collections';
import { COMMAND_DELAY, type ControllerContext, type ScheduleRunner } from '../context';
import { CommandError } from './commandError';
import { CommandQueue } from './commandQueue';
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

function createOutOfRangeError(cause?: unknown): CommandError {
  return new CommandError('gateway_out_of_range', 'No mesh proxy is connected.', { cause });
}

/** Carries out the commands of the app's screens and of the relay. */
export class CommandExecutor {
  private readonly dragPacer: DragPacer;
  private readonly queue: CommandQueue<CommandResult>;

  constructor(private readonly options: CommandExecutorOptions) {
    this.dragPacer = new DragPacer(options.link);
    this.queue = new CommandQueue({
      executeCommand: (command, signal) => this.dispatchCommand(command, signal),
      getDragIntervalMs: () => this.dragPacer.getIntervalMs(),
    });
  }

  /** Resolves once the command is transmitted; retries continue afterwards. */
  async executeCommand(command: Command, deadline?: number): Promise<CommandResult> {
    try {
      return await this.queue.enqueueCommand(command, deadline);
    } catch (error) {
      throw isMeshError(error) ? createOutOfRangeError(error) : error;
    }
  }

  /** Commands are never kept for a later connection. */
  cancelPendingCommands(): void {
    this.queue.rejectPending(createOutOfRangeError());
    this.dragPacer.endDrag();
    this.options.delivery.cancelAllRetries();
  }

  private async dispatchCommand(command: Command, signal: AbortSignal): Promise<CommandResult> {
    if (!this.options.link.isConnected()) throw createOutOfRangeError();
    switch (command.kind) {
      case 'voicePhrase':
        return this.executeVoicePhrase(command.phrase, signal);
      case 'setState':
        await this.setState(command, signal);
        break;
      case 'blink':
        this.blinkDevice(command.deviceId);
        break;
      case 'resumeSchedule':
        await this.options.scheduleRunner.resumeSchedule(command.target);
    }
    return { summary: null };
  }

  private async setState(command: SetStateCommand, signal: AbortSignal): Promise<void> {
    const { delivery, host, sender, status } = this.options;
    const { target, isFinal, previewEffect } = command;
    const records = host.getRecords();
    const table = target.kind === 'group' ? records.groups : records.devices;
    if (target.kind !== 'network' && !table[target.id]) {
      throw new CommandError('not_found', `No ${target.kind} has the ID ${target.id}.`);
    }
    if (!isFinal) this.dragPacer.continueDrag();
    const initialPduCount = delivery.sentPduCount;
    for (const operation of planStateChange(records, command, status.getDisplayedState)) {
      await sender.sendOperation(operation, {
        isFinal,
        signal,
        previewEffect,
        delay: COMMAND_DELAY,
      });
      status.applyChange(
        getIds(operation.devices),
        operation.change,
        isFinal ? 'local' : 'transient',
      );
    }
    if (isFinal) this.dragPacer.endDrag();
    else this.dragPacer.recordPduCount(delivery.sentPduCount - initialPduCount);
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

  private async executeVoicePhrase(phrase: string, signal: AbortSignal): Promise<CommandResult> {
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
    for (const command of plan.commands) await this.setState(command, signal);
    return { summary: plan.summary };
  }
}
