import { applyChangePages, type ControllerEdit, createEmptyRecords } from '@eavelight/api';

import type { GatewayState, Pairing, StateChange } from './stateSchema';

export function createInitialState(pairing: Pairing): GatewayState {
  return {
    changeCount: 0,
    pairing,
    replica: null,
    lease: null,
    sequenceState: null,
    editQueue: [],
    status: { health: [], lightStates: [] },
    isStatusUploaded: true,
  };
}

function applyPages(
  replica: GatewayState['replica'],
  change: Extract<StateChange, { kind: 'applyPages' }>,
): GatewayState['replica'] {
  const lastPage = change.pages.at(-1);
  const keys = change.keys ?? replica?.keys;
  if (!lastPage || !keys) return replica;
  const baseRecords =
    replica && !change.isFullLoad ? replica.records : createEmptyRecords(lastPage.network);
  const records = applyChangePages(baseRecords, change.pages);
  return { records, keys, cursor: lastPage.cursor };
}

/** One configuration per device bounds the queue, however long the server is unreachable. */
function removeSupersededConfigurations(
  editQueue: GatewayState['editQueue'],
  newEdit: ControllerEdit,
): GatewayState['editQueue'] {
  if (newEdit.kind !== 'saveConfigurations') return editQueue;
  const deviceIds = new Set(newEdit.configurations.map(({ id }) => id));
  return editQueue.flatMap((entry) => {
    if (entry.edit.kind !== 'saveConfigurations') return entry;
    const configurations = entry.edit.configurations.filter(({ id }) => !deviceIds.has(id));
    return configurations.length > 0 ? { ...entry, edit: { ...entry.edit, configurations } } : [];
  });
}

function replaceStatusEntries<Entry extends { deviceIds: string[] }>(
  entries: Entry[],
  newEntries: Entry[],
): Entry[] {
  const replacedIds = new Set(newEntries.flatMap(({ deviceIds }) => deviceIds));
  const remainingEntries = entries.flatMap((entry) => {
    const deviceIds = entry.deviceIds.filter((id) => !replacedIds.has(id));
    return deviceIds.length > 0 ? [{ ...entry, deviceIds }] : [];
  });
  return [...remainingEntries, ...newEntries];
}

function getChangedFields(state: GatewayState, change: StateChange): Partial<GatewayState> {
  switch (change.kind) {
    case 'applyPages':
      return { replica: applyPages(state.replica, change) };
    case 'setLease':
      return { lease: change.lease };
    case 'setSequenceState':
      return { sequenceState: change.sequenceState };
    case 'enqueueEdit':
      return {
        editQueue: [
          ...removeSupersededConfigurations(state.editQueue, change.edit),
          { changeIndex: state.changeCount, edit: change.edit },
        ],
      };
    case 'dequeueEdits':
      return {
        editQueue: state.editQueue.filter((entry) => entry.changeIndex > change.lastChangeIndex),
      };
    case 'updateStatus':
      return {
        status: {
          health: replaceStatusEntries(state.status.health, change.status.health),
          lightStates: replaceStatusEntries(state.status.lightStates, change.status.lightStates),
        },
        isStatusUploaded: change.isStatusUploaded,
      };
  }
}

export function applyStateChange(state: GatewayState, change: StateChange): GatewayState {
  return { ...state, ...getChangedFields(state, change), changeCount: state.changeCount + 1 };
}
