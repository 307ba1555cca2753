import { ApiError, type ApiErrorCode, type Command, type CommandRequest } from '@eavelight/api';
import {
  CommandError,
  CommandQueue,
  type Controller,
  type ControllerHost,
  getIds,
  isIntermediateCommand,
  planStateChange,
} from '@eavelight/controller';
import { getTargetKey } from '@eavelight/core';
import { createStore } from 'zustand/vanilla';

import { getRelayUnavailableReason, type RelayUnavailableReason } from './controlPath';
import type { TargetStatus } from './targetStatus';

export type UnsentReason = RelayUnavailableReason | 'notAllowed' | 'failed';

export interface UnsentCommand {
  reason: UnsentReason;
  retry: () => void;
  dismiss: () => void;
}

const REASONS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, UnsentReason>> = {
  unreachable: 'noPath',
  no_gateway: 'noPath',
  gateway_offline: 'gatewayOffline',
  gateway_out_of_range: 'gatewayOutOfRange',
  not_allowed: 'notAllowed',
};

export interface CommandRouterOptions {
  controller: Controller;
  host: Pick<ControllerHost, 'getRecords' | 'isOnline'>;
  targetStatus: TargetStatus;
  /** Unique to this instance, whose `sequence` starts at 1. */
  senderId: string;
  relayCommand: (request: CommandRequest) => Promise<unknown>;
  /** Resolves when a proxy search that has just begun succeeds or takes too long. */
  waitForProxySearch: () => Promise<void>;
  onError: (error: unknown) => void;
}

function getCommandKey(command: Command): string {
  return 'target' in command ? getTargetKey(command.target) : command.kind;
}

/** Sends commands over Bluetooth or through the gateway, and keeps the last that had no path. */
export class CommandRouter {
  readonly unsentCommand = createStore<UnsentCommand | null>(() => null);
  private readonly relayQueue = new CommandQueue({
    executeCommand: (command) => this.relayCommand(command),
  });
  private readonly latestBatches = new Map<string, readonly Command[]>();
  private pendingRelay: Promise<unknown> = Promise.resolve();
  private sequence = 0;

  constructor(private readonly options: CommandRouterOptions) {}

  /** Resolves with whether all of `commands` were sent. Never rejects. */
  async sendCommands(commands: readonly Command[]): Promise<boolean> {
    for (const command of commands) this.latestBatches.set(getCommandKey(command), commands);
    const isLatest = (command: Command): boolean =>
      this.latestBatches.get(getCommandKey(command)) === commands;
    const reasons = await Promise.all(
      commands.map((command) => this.routeCommand(command, isLatest)),
    );
    const reason = reasons.find((each) => each !== null);
    if (!reason) this.dismissUnsentCommand();
    else if (commands.some(isLatest)) this.keepUnsentCommands(commands, reason);
    return !reason;
  }

  private readonly dismissUnsentCommand = (): void => this.unsentCommand.setState(null, true);

  private keepUnsentCommands(commands: readonly Command[], reason: UnsentReason): void {
    const finalCommands = commands.map((each) =>
      each.kind === 'setState' ? { ...each, isFinal: true } : each,
    );
    const retry = (): void => void this.sendCommands(finalCommands);
    this.unsentCommand.setState({ reason, retry, dismiss: this.dismissUnsentCommand }, true);
  }

  private isLocal(): boolean {
    return this.options.controller.isConnected();
  }

  private getRelayUnavailableReason(): RelayUnavailableReason | null {
    const { host } = this.options;
    return getRelayUnavailableReason(host.getRecords().network.gateway, host.isOnline());
  }

  private async routeCommand(
    command: Command,
    isLatest: (command: Command) => boolean,
  ): Promise<UnsentReason | null> {
    const { targetStatus } = this.options;
    const hidePendingCommand =
      command.kind === 'setState' ? targetStatus.showPendingCommand(command) : undefined;
    const wasLocal = this.isLocal();
    let reason = await this.attemptCommand(command);
    // A final value that was caught by a change of path goes again over the new one.
    const hasPathChanged = wasLocal !== this.isLocal();
    if (reason && hasPathChanged && !isIntermediateCommand(command) && isLatest(command)) {
      reason = await this.attemptCommand(command);
    }
    hidePendingCommand?.();
    return reason;
  }

  private async attemptCommand(command: Command): Promise<UnsentReason | null> {
    if (!this.isLocal() && this.getRelayUnavailableReason())
      await this.options.waitForProxySearch();
    try {
      if (this.isLocal()) {
        // A relayed value that arrived later would overwrite this one.
        await this.pendingRelay;
        await this.options.controller.executeCommand(command, { awaitsAcknowledgment: true });
        return null;
      }
      const unavailableReason = this.getRelayUnavailableReason();
      if (unavailableReason) return unavailableReason;
      const relay = this.relayQueue.enqueueCommand(command);
      this.pendingRelay = Promise.allSettled([relay]);
      await relay;
      return null;
    } catch (error) {
      return this.getUnsentReason(error);
    }
  }

  private async relayCommand(command: Command): Promise<void> {
    const { controller, host, relayCommand, senderId } = this.options;
    const { status } = controller;
    const operations =
      command.kind === 'setState'
        ? planStateChange(host.getRecords(), command, status.getDisplayedState)
        : [];
    await relayCommand({ senderId, sequence: ++this.sequence, command });
    // The gateway reports the state too, but only after its acknowledgment.
    for (const { devices, change } of operations)
      status.applyChange(getIds(devices), change, 'transient');
  }

  private getUnsentReason(error: unknown): UnsentReason {
    if (error instanceof ApiError) return REASONS_BY_ERROR_CODE[error.code] ?? 'failed';
    if (!(error instanceof CommandError)) this.options.onError(error);
    return this.isLocal() ? 'failed' : (this.getRelayUnavailableReason() ?? 'failed');
  }
}
