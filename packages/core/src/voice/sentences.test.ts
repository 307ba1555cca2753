import { parseVoiceCommand } from '.';

const NAMES = {
  groups: ['Roofline', 'Patio'].map((name) => ({ id: name, name })),
  scenes: [{ id: 'night', name: 'Good Night', groupId: 'Patio' }],
  effects: [],
};

const parsePhrase = (phrase) => parseVoiceCommand(phrase, NAMES);

describe('words outside the lexicon', () => {
  it.each([
    ['predicate', "I'm exhausted, dim the lights"],
    ['infinitive', 'dim the lights, we want to stargaze'],
    ['adverb', 'dim the lights drastically'],
    ['amount', 'dim the lights a hair'],
    ['verb', 'ratchet down the lights'],
    ['wake word', 'hey Marvin, dim the lights'],
    ['reason', 'dim the lights because the baby is asleep'],
  ])('ignores the %s in %j', (_, phrase) => {
    expect(parsePhrase(phrase)).toMatchObject({ kind: 'decreaseBrightness', groupIds: [] });
  });

  it.each([
    'garage, turn off the lights',
    'hey garage brighter',
    "I'm in the garage, turn off the lights",
    "I'm upstairs, turn off the lights",
    'the garage is too dark, turn on the lights',
    'turn off the lights for the garage',
    'turn off the lights that are overhead',
    'give a tree more light',
    'turn off the step lights',
    'turn off the reading lights',
    'turn off the lights for the kids room',
    'turn off the computer',
  ])('refuses the possible name in %j', (phrase) => {
    expect(parsePhrase(phrase)).toBeNull();
  });
});

describe('statements', () => {
  it.each([
    ["it's getting dark, turn on the lights", 'turnOn', []],
    ['the lights are on, turn them off', 'turnOff', []],
    ["I'm heading out, lights on", 'turnOn', []],
    ['good night, lights off', 'turnOff', []],
    ['the patio is too bright, turn it off', 'turnOff', ['Patio']],
    ["turn off the roofline, I'm on the patio", 'turnOff', ['Roofline']],
    ['the roofline and the patio are too dim', 'increaseBrightness', ['Roofline', 'Patio']],
  ])('finds the request in %j', (phrase, kind, groupIds) => {
    expect(parsePhrase(phrase)).toMatchObject({ kind, groupIds });
  });

  it.each([
    'the lights are off',
    'I left the lights on',
    'I hate red lights',
    'I want to buy red lights',
  ])('does not act on %j', (phrase) => {
    expect(parsePhrase(phrase)).toBeNull();
  });
});
