import { type Field, structField, uint16 } from './fields';

/** Bluetooth SIG server model IDs. */
export const ModelId = {
  configurationServer: 0x0000,
  healthServer: 0x0002,
  genericOnOffServer: 0x1000,
  genericLevelServer: 0x1002,
  genericDefaultTransitionTimeServer: 0x1004,
  genericPowerOnOffServer: 0x1006,
  genericPowerOnOffSetupServer: 0x1007,
  timeServer: 0x1200,
  timeSetupServer: 0x1201,
  sceneServer: 0x1203,
  sceneSetupServer: 0x1204,
  schedulerServer: 0x1206,
  schedulerSetupServer: 0x1207,
  lightLightnessServer: 0x1300,
  lightLightnessSetupServer: 0x1301,
  lightCtlServer: 0x1303,
  lightCtlSetupServer: 0x1304,
  lightCtlTemperatureServer: 0x1306,
  lightHslServer: 0x1307,
  lightHslSetupServer: 0x1308,
  lightHslHueServer: 0x130a,
  lightHslSaturationServer: 0x130b,
} as const;

/** A vendor model has a `companyId`; a Bluetooth SIG model has none. */
export interface ModelIdentifier {
  companyId?: number;
  modelId: number;
}

export function isSameModel(first: ModelIdentifier, second: ModelIdentifier): boolean {
  return first.modelId === second.modelId && first.companyId === second.companyId;
}

export const vendorModelField = structField({ companyId: uint16, modelId: uint16 });
export const sigModelField = structField({ modelId: uint16 });

/** The last field of a message, whose length distinguishes vendor from SIG models. */
export const modelField: Field<ModelIdentifier> = {
  read: (reader) => (reader.remainingBitCount > 16 ? vendorModelField : sigModelField).read(reader),
  write(writer, { companyId, modelId }) {
    if (companyId !== undefined) uint16.write(writer, companyId, 'companyId');
    uint16.write(writer, modelId, 'modelId');
  },
};
