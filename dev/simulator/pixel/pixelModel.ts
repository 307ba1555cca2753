import { decodeLayoutTable, PIXEL_SERVER_MODEL } from '@eavelight/controller';

import type { VendorModel, VendorModelDefinition, VendorModelHost } from '../vendorModel';
import { EffectModel, type Playback } from './effectModel';
import { type PersistedTables, TableStore } from './tableStore';

interface PersistentState {
  tables: PersistedTables;
  playback: Playback | null;
}

function createPixelModel(host: VendorModelHost, persistentState: unknown): VendorModel {
  const saved = persistentState as PersistentState | undefined;
  const effects = new EffectModel(host, saved?.playback ?? null);
  const tables = new TableStore(saved?.tables ?? {}, (tableId) => {
    if (tableId === 'layout') layout = decodeLayoutTable(tables.getTable('layout'));
  });
  let layout = decodeLayoutTable(tables.getTable('layout'));

  return {
    handleMessage: ({ payload }) => effects.handleMessage(payload) ?? tables.handleMessage(payload),
    renderPixels: () => effects.renderPixels(layout),
    getPersistentState: (): PersistentState => ({
      tables: tables.getPersistentState(),
      playback: effects.getPersistentState(),
    }),
    onStandardSet(kind) {
      if (kind !== 'onOff' || host.getLightState().lightness === 0) effects.stopEffect();
    },
    onTimeSet() {
      effects.resetAnimationClock();
    },
  };
}

/** The reference implementation of docs/vendor-model.md. */
export const pixelModel: VendorModelDefinition = {
  model: PIXEL_SERVER_MODEL,
  create: createPixelModel,
};
