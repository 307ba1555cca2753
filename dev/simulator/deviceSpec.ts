import { z } from 'zod';

export const DEVICE_TYPES = ['colorWhite', 'rgb', 'white', 'dim', 'fan', 'pixel'] as const;

const hex128 = z.hex().length(32).toLowerCase();
const count = z.int().min(0);

/** The settings that may change while a device exists. */
const adjustableSettingsSchema = z.object({
  name: z.string().min(1),
  isPowered: z.boolean(),
  /** A device out of range hears neither controllers nor other nodes. */
  isInRange: z.boolean(),
  /** The distance from the controllers. Only a device at 0 accepts connections. */
  hopCount: count,
  rssi: z.int(),
  subscriptionCapacity: count,
  sceneCapacity: count,
  /** A device with this many GATT connections stops advertising. */
  maxConnectionCount: count,
});

const deviceSettingsSchema = adjustableSettingsSchema.extend({
  type: z.enum(DEVICE_TYPES),
  uuid: hex128,
  /** The static OOB value. A device that has one refuses to be provisioned without it. */
  setupCode: z
    .string()
    .regex(/^([0-9a-f]{2}){1,32}$/i)
    .nullable(),
  supportsHmac: z.boolean(),
  /** As in nRF Connect SDK, a Scheduler entry without a next run keeps its predecessor's timer. */
  keepsSchedulerTimers: z.boolean(),
  /** A firmware version that gives each generic and light model its own subscription list. */
  hasSeparateSubscriptionLists: z.boolean(),
  replayListSize: count,
  temperatureRange: z.tuple([z.int(), z.int()]),
  pixelCount: count,
});

const provisioningSchema = z.object({
  address: z.int().min(1).max(0x7fff),
  deviceKey: hex128,
  netKey: hex128,
  /** With an application key, the node is also configured as commissioning leaves it. */
  appKey: hex128.optional(),
  ivIndex: count.optional(),
  subscriptions: z.array(z.int().min(0xc000).max(0xfeff)).optional(),
  /** The title of the node's section on the simulator's page. */
  networkName: z.string().optional(),
});

export const deviceChangesSchema = adjustableSettingsSchema.partial().strict();

export const deviceSpecSchema = deviceSettingsSchema
  .partial()
  .required({ type: true })
  .extend({
    provisioned: provisioningSchema.optional(),
    /** The initial output. */
    light: z
      .object({
        mode: z.enum(['color', 'white']),
        lightness: count,
        hue: count,
        saturation: count,
        kelvin: count,
      })
      .partial()
      .optional(),
    /** With it, the device already knows the time. */
    utcOffsetMinutes: z.int().optional(),
  });

export type DeviceType = (typeof DEVICE_TYPES)[number];
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type DeviceChanges = z.infer<typeof deviceChangesSchema>;
export type DeviceSpec = z.infer<typeof deviceSpecSchema>;
export type ProvisioningSpec = z.infer<typeof provisioningSchema>;
