import fs from 'node:fs';
import path from 'node:path';

import type { Simulator } from '../simulator';
import type { SimulatorState } from '../types';

const SAVE_INTERVAL_MS = 3_000;
/** Skips the sequence numbers that a node may have used after the last save. */
const SEQUENCE_MARGIN = 1_000;

export function loadState(stateFile: string): SimulatorState | undefined {
  if (!fs.existsSync(stateFile)) return undefined;
  try {
    const state = JSON.parse(fs.readFileSync(stateFile, 'utf8')) as SimulatorState;
    for (const { configuration } of state.devices) {
      if (configuration) configuration.nextSequence += SEQUENCE_MARGIN;
    }
    return state;
  } catch (error) {
    throw new Error(`${stateFile} is not a simulator state file. Delete it to start without devices.`, { cause: error });
  }
}

/** Saves changes periodically. The returned function saves once more and stops. */
export function startSavingState(stateFile: string, simulator: Simulator): () => void {
  let savedRevision: number | null = null;

  function saveState(): void {
    savedRevision = simulator.revision;
    const temporaryFile = `${stateFile}.tmp`;
    fs.mkdirSync(path.dirname(stateFile), { recursive: true });
    fs.writeFileSync(temporaryFile, JSON.stringify(simulator.exportState()), { mode: 0o600 });
    fs.renameSync(temporaryFile, stateFile);
  }

  const timer = setInterval(() => {
    if (simulator.revision !== savedRevision) saveState();
  }, SAVE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    saveState();
  };
}
