import fc from 'fast-check';

import { BUILT_IN_EFFECTS } from '../effects';
import { interpretVoicePhrase, parseVoiceCommand } from '.';

const GROUP_NAMES = [
  'Roofline',
  'Front Porch',
  'Back Porch',
  'Patio',
  'Tree 1',
  'Tree 2',
  'Café Lights',
  'North Wall',
  'Gazebo Fan',
];
const NAMES = {
  groups: GROUP_NAMES.map((name) => ({ id: name, name })),
  scenes: [
    { id: 'movie', name: 'Movie Night', groupId: 'Patio' },
    { id: 'roofline-white', name: 'Warm White', groupId: 'Roofline' },
    { id: 'patio-white', name: 'Warm White', groupId: 'Patio' },
    { id: 'roofline-aurora', name: 'Aurora', groupId: 'Roofline' },
  ],
  effects: BUILT_IN_EFFECTS,
};

const parsePhrase = (phrase) => parseVoiceCommand(phrase, NAMES);

describe('actions', () => {
  it.each([
    ['Could you please turn the lights on?', { kind: 'turnOn' }],
    ['turn the lights back on', { kind: 'turnOn' }],
    ['light up the house', { kind: 'turnOn' }],
    ['lights out', { kind: 'turnOff' }],
    ['I want everything powered off', { kind: 'turnOff' }],
    ['shut the lights down', { kind: 'turnOff' }],
    ['set brightness to seventy-five percent', { kind: 'setBrightness', brightness: 75 }],
    ['lights to a hundred per cent', { kind: 'setBrightness', brightness: 100 }],
    ['dim to 40%', { kind: 'setBrightness', brightness: 40 }],
    ['lights to 0%', { kind: 'turnOff' }],
    ['a little brighter', { kind: 'increaseBrightness', amount: 10 }],
    ['it’s too dark out here', { kind: 'increaseBrightness', amount: 25 }],
    ['turn the lights all the way up', { kind: 'increaseBrightness', amount: 100 }],
    ['lower the lights by twenty percent', { kind: 'decreaseBrightness', amount: 20 }],
    ['brighten everything 20%', { kind: 'increaseBrightness', amount: 20 }],
    ['dim everything by half', { kind: 'decreaseBrightness', amount: 50 }],
    ['lights on low', { kind: 'decreaseBrightness', limit: 25 }],
    ['use the highest brightness', { kind: 'increaseBrightness', limit: 100 }],
    ['we need some light', { kind: 'turnOn' }],
    ['swich of the lihgts', { kind: 'turnOff' }],
    ['make it less bright', { kind: 'decreaseBrightness', amount: 25 }],
    ['make it red at 30 percent', { kind: 'setColor', r: 255, g: 0, b: 0, brightness: 30 }],
    ['make the light blue', { kind: 'setColor', colorName: 'blue' }],
    ['set the lights to light blue', { kind: 'setColor', colorName: 'light blue' }],
    ['warm white', { kind: 'setWhite', kelvin: 2400 }],
    ['set the lights to 3,000K white', { kind: 'setWhite', kelvin: 3000 }],
    ['lights to twenty seven hundred kelvin', { kind: 'setWhite', kelvin: 2700 }],
    ['lights to 9000 kelvin', { kind: 'setWhite', kelvin: 6800 }],
    ['play candy kane', { kind: 'playEffect', effectId: 'builtin-candy-cane' }],
    ['red & gold', { kind: 'playEffect', effectId: 'builtin-red-and-gold' }],
    ['play aurora', { kind: 'playEffect', effectId: 'builtin-aurora' }],
    ['set the fan to medium', { kind: 'setFanSpeed', fanSpeed: 50 }],
    ['turn off the fans', { kind: 'turnOff', deviceKind: 'fan' }],
    ['start the fan', { kind: 'turnOn', deviceKind: 'fan' }],
    ['surprise me', { kind: 'randomizeScene' }],
  ])('parses %j', (phrase, expected) => {
    expect(parsePhrase(phrase)).toMatchObject({ ...expected, groupIds: [] });
  });

  it.each([
    ['movie night', ['movie'], ['Patio']],
    ['set the roofline to aurora', ['roofline-aurora'], ['Roofline']],
    ['warm white scene', ['roofline-white', 'patio-white'], ['Roofline', 'Patio']],
  ])('recalls scenes for %j', (phrase, sceneIds, groupIds) => {
    expect(parsePhrase(phrase)).toEqual({ kind: 'recallScene', sceneIds, groupIds });
  });

  it.each([
    ['light up the patio', 'turnOn'],
    ['shut the patio down', 'turnOff'],
    ['power the patio down', 'turnOff'],
    ['power up the patio', 'turnOn'],
    ['cut the brightness of the patio', 'decreaseBrightness'],
    ['light the patio up', 'turnOn'],
    ['dim the lights out on the patio', 'decreaseBrightness'],
    ['make sure the patio is dim', 'decreaseBrightness'],
    ['turn the patio back on', 'turnOn'],
    ['the patio is too bright', 'decreaseBrightness'],
  ])('applies the idiom around a name in %j', (phrase, kind) => {
    expect(parsePhrase(phrase)).toMatchObject({ kind, groupIds: ['Patio'] });
  });
});

describe('targets', () => {
  it.each([
    ['  ROOFLINE   off!\n', ['Roofline']],
    ['turn off the roof line', ['Roofline']],
    ['turn off the rooflin', ['Roofline']],
    ['turn off the lights on the patio', ['Patio']],
    ['turn off tree two', ['Tree 2']],
    ['turn off the front', ['Front Porch']],
    ['cafe off', ['Café Lights']],
    ['turn off tree 2 by the patio', ['Tree 2']],
    ['turn off one of the patio lights', ['Patio']],
    ['turn off the patio, the front porch and the roofline', ['Patio', 'Front Porch', 'Roofline']],
  ])('resolves %j', (phrase, groupIds) => {
    expect(parsePhrase(phrase)).toMatchObject({ kind: 'turnOff', groupIds });
  });

  it.each([
    ['turn off the garage', 'garage'],
    ['garage lights off', 'garage'],
    ['lights off garage', 'garage'],
    ['turn off the patio lights and garage', 'garage'],
    ['turn off the side patio lights', 'side patio'],
    ['turn off the south wall', 'south wall'],
    ['turn off the patio house', 'patio house'],
    ['turn on the lower patio', 'lower patio'],
    ['turn on the frosty', 'frosty'],
    ['turn off tree 3', 'tree 3'],
    ['movie night on the roofline', 'movie night'],
  ])('reports the unknown name in %j', (phrase, name) => {
    expect(interpretVoicePhrase(phrase, NAMES)).toEqual({
      isUnderstood: false,
      errorCode: 'unknown_name',
      name,
    });
  });

  it.each(['Lights', 'All', 'Max'])('ignores a group named %j beside another name', (name) => {
    const groups = [...NAMES.groups, { id: name, name }];
    const command = parseVoiceCommand('all patio lights to max', { ...NAMES, groups });
    expect(command.groupIds).toEqual(['Patio']);
  });

  it('does not limit a list of a fan and lights to fans', () => {
    expect(parsePhrase('turn off the gazebo fan and the roofline').deviceKind).toBeUndefined();
  });

  it('reports "one light" without a group as ambiguous', () => {
    expect(interpretVoicePhrase('switch one light off', NAMES).errorCode).toBe('ambiguous_name');
  });

  it('reports a name that matches two groups', () => {
    expect(interpretVoicePhrase('porch on', NAMES)).toMatchObject({
      errorCode: 'ambiguous_name',
      name: 'porch',
    });
  });
});

it.each([
  '',
  'turn up the volume',
  'turn it down',
  'turn on the patio heater',
  'i want salmon',
  "don't turn off the lights",
  'are the lights on',
  'turn off the lights in ten minutes',
  'turn on the lights at 7',
  'turn on the lights at sunset',
  'everything off except the patio',
  'turn off the patio instead of the roofline',
  'lights off in a bit',
  'lights off every night',
  'lights on at dark',
  'have you turned off the lights',
  "i can't turn off the lights",
  'turn off the lights and dim the patio',
  'turn off the roofline and the fan',
  'play aurora slow',
  'fan speed 2',
  'patio on roofline off',
  'turn on the patio and dim the roofline',
  'set the lights to 150%',
  'set the lights to -5%',
  'constructor',
  'lights on '.repeat(1000),
])('rejects phrase %#', (phrase) => {
  expect(parsePhrase(phrase)).toBeNull();
});

describe('fuzzing', () => {
  const commandWord = fc.constantFrom(
    ...'turn on off the lights dim up to by at 0 50 900 hundred percent kelvin red warm fan and so its please in all play aurora i im is a for hey want sleep'.split(
      ' ',
    ),
  );
  const commandWords = fc.array(commandWord, { maxLength: 5 });
  const options = { numRuns: 3000, seed: 1 };

  it('returns null or known groups for arbitrary text and names', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(text, commandWords, text, (noise, words, name) => {
        const names = {
          groups: [{ id: 'group', name }],
          scenes: [],
          effects: [{ id: 'effect', name: noise }],
        };
        expect([undefined, '', 'group']).toContain(
          parseVoiceCommand([...words, name, noise].join(' '), names)?.groupIds.join(),
        );
      }),
      options,
    );
  });

  it('keeps every level from 1 to 100', () => {
    fc.assert(
      fc.property(commandWords, (words) => {
        const command = parsePhrase(words.join(' '));
        const level = command?.brightness ?? command?.fanSpeed ?? 1;
        expect(level >= 1 && level <= 100).toBe(true);
      }),
      options,
    );
  });

  it('never acts on a phrase with an unknown group', () => {
    fc.assert(
      fc.property(
        commandWords,
        fc.constantFrom('the garage', 'garage lights', 'in garage'),
        commandWords,
        (prefix, name, suffix) => {
          expect(parsePhrase([...prefix, name, ...suffix].join(' '))).toBeNull();
        },
      ),
      options,
    );
  });
});
