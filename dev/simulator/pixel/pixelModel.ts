import {
  decodeLayoutTable,
  EffectPlay,
  EffectPlayUnacknowledged,
  PIXEL_SERVER_MODEL,
} from '@eavelight/controller';

import type { VendorModel, VendorModelDefinition, VendorModelHost } from '../vendorModel';
import { EffectModel, type Playback } from './effectModel';
import { ScheduleModel } from './scheduleModel';
import { type PersistedTables, TableStore } from './tableStore';

interface PersistentState {
  tables: PersistedTables;
  playback: Playback | null;
  lastChangeTime: number | null;
}

function createPixelModel(host: VendorModelHost, persistentState: unknown): VendorModel {
  const saved = persistentState as PersistentState | undefined;
  const effects = new EffectModel(host, saved?.playback ?? null);
  const schedules = new ScheduleModel(host, effects, saved?.lastChangeTime ?? null);
  const tables = new TableStore(saved?.tables ?? {}, (tableId) => {
    if (tableId === 'layout') layout = decodeLayoutTable(tables.getTable('layout'));
    else schedules.loadTable(tables.getTable('schedules'));
  });
  let layout = decodeLayoutTable(tables.getTable('layout'));
  schedules.loadTable(tables.getTable('schedules'));

  return {
    handleMessage({ payload }) {
      if (EffectPlay.decode(payload) ?? EffectPlayUnacknowledged.decode(payload))
        schedules.handleManualChange();
      return effects.handleMessage(payload) ?? tables.handleMessage(payload);
    },
    renderPixels: () => effects.renderPixels(layout),
    getPersistentState: (): PersistentState => ({
      tables: tables.getPersistentState(),
      playback: effects.getPersistentState(),
      lastChangeTime: schedules.getPersistentState(),
    }),
    onStandardSet(kind) {
      schedules.handleManualChange();
      if (kind !== 'onOff' || host.getLightState().lightness === 0) effects.stopEffect();
    },
    onTimeSet(previousTime) {
      effects.resetAnimationClock();
      schedules.handleTimeSet(previousTime);
    },
    getTimedActions: (startTime, endTime) => schedules.getTimedActions(startTime, endTime),
  };
}

/** The reference implementation of docs/vendor-model.md. */
export const pixelModel: VendorModelDefinition = {
  model: PIXEL_SERVER_MODEL,
  create: createPixelModel,
};
