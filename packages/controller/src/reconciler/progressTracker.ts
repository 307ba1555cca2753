/** Counts devices. A device whose attempt failed counts as completed. */
export interface ReconcilerProgress {
  completedCount: number;
  totalCount: number;
}

export class ProgressTracker {
  private readonly deviceIds = new Set<string>();
  private readonly pendingIds = new Set<string>();

  constructor(private readonly onProgress: (progress: ReconcilerProgress | null) => void) {}

  addDevices(deviceIds: readonly string[]): void {
    for (const deviceId of deviceIds) {
      this.deviceIds.add(deviceId);
      this.pendingIds.add(deviceId);
    }
    if (deviceIds.length > 0) this.publishProgress();
  }

  completeDevice(deviceId: string): void {
    if (this.pendingIds.delete(deviceId)) this.publishProgress();
  }

  resetProgress(): void {
    if (this.deviceIds.size === 0) return;
    this.deviceIds.clear();
    this.pendingIds.clear();
    this.onProgress(null);
  }

  private publishProgress(): void {
    const totalCount = this.deviceIds.size;
    this.onProgress({ completedCount: totalCount - this.pendingIds.size, totalCount });
  }
}
