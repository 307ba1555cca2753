import type { DeviceConfiguration } from '@eavelight/api';
import { type EpochDay, getToday, MAX_SCHEDULE_ATTEMPT_COUNT } from '@eavelight/core';

import type { ControllerContext, ScheduleRunner } from '../context';
import type { ConfigurationChange, StepPlanner } from '../reconciler/step';
import { ClockAuditor } from './clocks/clockAuditor';
import { reportSyncStates } from './reportSyncStates';
import { TablePlanner } from './tables/tablePlanner';
import { getTableRecord } from './tables/tableRecord';
import { createCoalescedTask, subscribeToMinutes } from './timers';
import { displayTransitions } from './transitions/displayTransitions';
import { resumeSchedule } from './transitions/restoreState';
import { TransitionSender } from './transitions/transitionSender';
import { startTransitionVerification } from './transitions/verifyTransitions';
import { WriterElection } from './tables/writerElection';

function createPlanner(
  context: ControllerContext,
  clocks: ClockAuditor,
  tables: TablePlanner,
): StepPlanner {
  /** Only edits count: a light that misses an extension or a clock check still has its schedules. */
  function getFailureChange({ id }: DeviceConfiguration): ConfigurationChange {
    const saved = context.host.getRecords().configurations[id];
    if (!saved || getTableRecord(saved).pendingDigest === null) return {};
    const scheduleFailureCount = saved.scheduleFailureCount + 1;
    return scheduleFailureCount <= MAX_SCHEDULE_ATTEMPT_COUNT ? { scheduleFailureCount } : {};
  }

  return {
    preparePass(devices, signal) {
      clocks.prepareAudit(devices);
      return tables.prepareWrites(devices, signal);
    },
    getSteps: (device, configuration, records) =>
      [clocks.getStep(device), tables.getStep(device, configuration, records)].flatMap((step) =>
        step ? { ...step, getFailureChange } : [],
      ),
  };
}

export function createScheduleRunner(context: ControllerContext): ScheduleRunner {
  const { host, clock } = context;
  const { requestRun: requestUpdate, cancelRun: cancelUpdate } =
    createCoalescedTask(updateSchedules);
  const clocks = new ClockAuditor(context);
  const election = new WriterElection(context);
  const sender = context.kind === 'gateway' ? new TransitionSender(context, requestUpdate) : null;
  const subscriptions = [
    host.subscribe(requestUpdate),
    subscribeToMinutes(clock, requestUpdate),
    // A background task ends right after its last write, before the next update.
    context.link.subscribeToConnection(sendReport),
  ];
  if (!sender) subscriptions.push(startTransitionVerification(context));
  let lastDay: EpochDay | null = null;
  requestUpdate();

  function updateSchedules(): void {
    try {
      displayTransitions(context);
      sender?.sendTransitions();
      clocks.requestPeriodicAudit();
      // Tables are compiled for one date.
      const today = getToday(host.getRecords().network.timezone, clock.getTime());
      if (lastDay !== null && today !== lastDay) context.requestReconciliation();
      lastDay = today;
    } catch (error) {
      context.reportError(error);
    }
    sendReport();
  }

  function sendReport(): void {
    reportSyncStates(context).catch((error: unknown) => context.reportError(error));
  }

  return {
    planner: createPlanner(context, clocks, new TablePlanner(context, election)),
    resumeSchedule: (target) => resumeSchedule(context, target),
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clocks.dispose();
      election.dispose();
      sender?.dispose();
      cancelUpdate();
    },
  };
}
