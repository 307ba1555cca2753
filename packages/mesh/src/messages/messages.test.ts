import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import * as messages from '.';
import {
  bytesField,
  ConfigAppKeyAdd,
  ConfigModelAppBind,
  ConfigRelaySet,
  convertTaiToUnixTime,
  createTimeState,
  decodeCompositionData,
  decodeTransitionTime,
  defineMessage,
  encodeCompositionData,
  encodeTransitionTime,
  enumField,
  findElementIndex,
  GenericLevelSet,
  GenericOnOffSet,
  getVendorOpcode,
  LightCtlSet,
  LightHslSet,
  type MessageType,
  readOpcode,
  SchedulerActionSet,
  SchedulerActionStatus,
  TimeSet,
  TimeStatus,
} from '.';

const SAMPLE_APP_KEY = '63964771734fbd76e3b40519d1d94a48';
const SAMPLE_COMPOSITION = '0c001a0001000800030000010501000000800100001003103f002a00';

describe('wire format', () => {
  test.each<[string, MessageType<unknown>, unknown, string]>([
    [
      'two key indexes share three bytes (specification sample 6)',
      ConfigAppKeyAdd,
      { netKeyIndex: 0x456, appKeyIndex: 0x123, appKey: hexToBytes(SAMPLE_APP_KEY) },
      `00563412${SAMPLE_APP_KEY}`,
    ],
    [
      'a SIG model takes two bytes',
      ConfigModelAppBind,
      { elementAddress: 2, appKeyIndex: 0, model: { modelId: 0x1307 } },
      '803d020000000713',
    ],
    [
      'a vendor model starts with its company',
      ConfigModelAppBind,
      { elementAddress: 2, appKeyIndex: 0, model: { companyId: 0xffff, modelId: 1 } },
      '803d02000000ffff0100',
    ],
    [
      'bit fields start at bit 0',
      ConfigRelaySet,
      { relay: 1, count: 2, intervalSteps: 1 },
      '8027010a',
    ],
    ['a level is signed', GenericLevelSet, { level: -2, tid: 7 }, '8206feff07'],
    ['the transition is optional', GenericOnOffSet, { onOff: true, tid: 7 }, '82020107'],
    [
      'HSL starts with lightness',
      LightHslSet,
      { lightness: 0x8000, hue: 0x5555, saturation: 0xffff, tid: 7, transitionTime: 3, delay: 0 },
      '827600805555ffff070300',
    ],
    [
      'time is TAI with a biased zone offset',
      TimeSet,
      createTimeState(Date.parse('2027-01-01T00:00:00Z'), -300),
      '5c25a9c93200000049022c',
    ],
    ['an unknown time has no other field', TimeStatus, { taiSeconds: 0 }, '5d0000000000'],
    [
      'a scheduler entry packs into ten bytes',
      SchedulerActionSet,
      {
        index: 1,
        year: 100,
        month: 0xfff,
        day: 0,
        hour: 18,
        minute: 0,
        second: 0,
        dayOfWeek: 0x7f,
        action: 2,
        transitionTime: 0,
        sceneNumber: 9,
      },
      '6041fe7f2001e02f000900',
    ],
    [
      'an undefined scheduler entry may be its index alone',
      SchedulerActionStatus,
      { index: 5 },
      '5f05',
    ],
  ])('%s', (_name, type, values, hex) => {
    expect(bytesToHex(type.encode(values))).toBe(hex);
    expect(type.decode(hexToBytes(hex))).toEqual(values);
  });

  test.each([
    ['another opcode', '82030107'],
    ['a missing field', '820201'],
    ['half of the optional fields', '8202010700'],
    ['a trailing byte', '82020107000000'],
    ['a prohibited value', '82020207'],
  ])('decoding rejects %s', (_name, hex) => {
    expect(GenericOnOffSet.decode(hexToBytes(hex))).toBeNull();
  });

  test('encoding names the parameter that is out of range', () => {
    expect(() =>
      LightCtlSet.encode({ lightness: 1, temperature: 500, deltaUv: 0, tid: 0 }),
    ).toThrow('temperature must be an integer from 800 to 20000; received 500');
  });

  test.each(['', '7f', '82', 'c1ff'])('"%s" has no opcode', (hex) => {
    expect(readOpcode(hexToBytes(hex))).toBeNull();
  });

  test('a vendor opcode ends with the little-endian company ID', () => {
    const type = defineMessage(getVendorOpcode(5, 0x1234), {
      direction: enumField(8, ['forward', 'reverse']),
      data: bytesField(),
    });
    const values = { direction: 'reverse' as const, data: hexToBytes('aabb') };
    expect(bytesToHex(type.encode(values))).toBe('c5341201aabb');
    expect(type.decode(type.encode(values))).toEqual(values);
  });
});

describe('Composition Data', () => {
  const composition = {
    companyId: 0x0c,
    productId: 0x1a,
    versionId: 1,
    crpl: 8,
    features: 3,
    elements: [
      {
        location: 0x100,
        sigModels: [0x0000, 0x8000, 0x0001, 0x1000, 0x1003],
        vendorModels: [{ companyId: 0x3f, modelId: 0x2a }],
      },
    ],
  };

  test('matches specification sample 8.10.1', () => {
    expect(decodeCompositionData(hexToBytes(SAMPLE_COMPOSITION))).toEqual(composition);
    expect(bytesToHex(encodeCompositionData(composition))).toBe(SAMPLE_COMPOSITION);
  });

  test('a truncated element is rejected', () => {
    expect(decodeCompositionData(hexToBytes(SAMPLE_COMPOSITION.slice(0, -2)))).toBeNull();
  });

  test('a vendor model does not match the SIG model with the same ID', () => {
    expect(findElementIndex(composition, { companyId: 0x3f, modelId: 0x2a })).toBe(0);
    expect(findElementIndex(composition, { modelId: 0x2a })).toBe(-1);
  });
});

describe('units', () => {
  test.each([
    [0, 0x00],
    [6_200, 0x3e],
    [10_000, 0x4a],
    [170_000, 0x91],
    [1_200_000, 0xc2],
  ])('%i ms is transition time %i', (durationMs, transitionTime) => {
    expect(encodeTransitionTime(durationMs)).toBe(transitionTime);
    expect(decodeTransitionTime(transitionTime)).toBe(durationMs);
  });

  test('63 steps mean an unknown transition time', () => {
    expect(decodeTransitionTime(0x7f)).toBeNull();
  });

  test('a time beyond 32 bits of seconds converts to TAI and back', () => {
    const time = Date.parse('2150-06-01T12:00:00.500Z');
    const values = TimeSet.decode(TimeSet.encode(createTimeState(time, 0)));
    expect(convertTaiToUnixTime(values!)).toBe(time);
  });
});

describe('arbitrary bytes', () => {
  const messageTypes = Object.values<unknown>(messages).filter(
    (value): value is MessageType<unknown> => value instanceof Object && 'opcode' in value,
  );

  test('every opcode is declared once', () => {
    expect(new Set(messageTypes.map((type) => type.opcode)).size).toBe(messageTypes.length);
  });

  test('every decoder returns null or values that survive encoding', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 20, size: 'max' }), (parameters) => {
        for (const type of messageTypes) {
          const opcode = hexToBytes(type.opcode.toString(16).padStart(2, '0'));
          const values = type.decode(concatBytes(opcode, parameters)) ?? type.decode(parameters);
          if (values !== null) expect(type.decode(type.encode(values))).toEqual(values);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('Composition Data decodes to null or to a value with the same bytes', () => {
    const smallBytes = fc.uint8Array({ max: 2, maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(fc.oneof(smallBytes, fc.uint8Array({ size: 'medium' })), (data) => {
        const composition = decodeCompositionData(data);
        if (composition) expect(encodeCompositionData(composition)).toEqual(data);
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });
});
