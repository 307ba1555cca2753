import type { CommissioningJob, CommissioningStage } from '@eavelight/controller';

/** The fraction of a job that is complete in each stage. */
export const STAGE_PROGRESS: Record<CommissioningStage, number> = {
  waiting: 0,
  provisioning: 0.25,
  configuring: 0.65,
  done: 1,
  failed: 0,
  stopped: 0,
};

export function isJobDone({ stage }: CommissioningJob): boolean {
  return stage === 'done';
}

export function isJobActive({ stage }: CommissioningJob): boolean {
  return stage === 'provisioning' || stage === 'configuring';
}

/** A provisioned device always completes its configuration. */
export function canStopJob({ stage }: CommissioningJob): boolean {
  return stage === 'waiting' || stage === 'provisioning';
}

export function needsSetupCode({ failure }: CommissioningJob): boolean {
  return failure === 'setupCodeRequired' || failure === 'wrongSetupCode';
}

/** Whether the same request can succeed on another attempt. */
export function canRetryJob(job: CommissioningJob): boolean {
  if (job.stage === 'stopped') return true;
  return job.stage === 'failed' && job.failure !== 'unsupported' && !needsSetupCode(job);
}
