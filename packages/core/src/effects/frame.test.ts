import fc from 'fast-check';

import { buildLightState } from '../../../../test/factories';
import { formatHexColor } from '../color';
import {
  EFFECT_PATTERNS,
  getFadeDurationMs,
  getKeyframeColor,
  getSpreadColor,
  getStepDurationMs,
  renderFrame,
  renderLightState,
} from '.';

const [RED, BLUE, BLACK] = ['#ff0000', '#0000ff', '#000000'];
const BASE_EFFECT = {
  pattern: 'static',
  colors: [RED, BLUE],
  speed: 5,
  direction: 'forward',
  onPixelCount: 1,
  offPixelCount: 0,
};
const STEP_MS = getStepDurationMs(BASE_EFFECT.speed);

const effects = fc.record({
  pattern: fc.constantFrom(...EFFECT_PATTERNS),
  colors: fc.array(fc.constantFrom(RED, BLUE, BLACK, '#ffffff', '#101010'), {
    minLength: 2,
    maxLength: 16,
  }),
  speed: fc.integer({ min: 1, max: 10 }),
  direction: fc.constantFrom('forward', 'reverse'),
  onPixelCount: fc.integer({ min: 1, max: 16 }),
  offPixelCount: fc.nat(15),
});

function renderColors(overrides, pixelCount, elapsedMs = 0) {
  return renderFrame({ ...BASE_EFFECT, ...overrides }, pixelCount, elapsedMs).map(formatHexColor);
}

describe('renderFrame', () => {
  it('lights indexes 1, 3 and 5 of six pixels with one on and one off, reversed', () => {
    expect(renderColors({ offPixelCount: 1, direction: 'reverse' }, 6)).toEqual([
      BLACK,
      RED,
      BLACK,
      BLUE,
      BLACK,
      RED,
    ]);
  });

  it('gives each color onPixelCount pixels', () => {
    expect(renderColors({ onPixelCount: 2, offPixelCount: 1 }, 6)).toEqual([
      RED,
      RED,
      BLACK,
      BLUE,
      BLUE,
      BLACK,
    ]);
  });

  it('moves a chase and its gaps one pixel per step', () => {
    expect(renderColors({ pattern: 'chase', offPixelCount: 1 }, 4, STEP_MS)).toEqual([
      BLACK,
      RED,
      BLACK,
      BLUE,
    ]);
  });

  it('fades every pixel in unison', () => {
    expect(renderColors({ pattern: 'fade' }, 2, getFadeDurationMs(5) / 2)).toEqual([
      '#7f007f',
      '#7f007f',
    ]);
  });

  it('moves the gradient of a wave one pixel per step', () => {
    const gradient = [RED, '#bf003f', '#7f007f', '#3f00bf', BLUE];
    expect(renderColors({ pattern: 'wave' }, 5)).toEqual(gradient);
    expect(renderColors({ pattern: 'wave' }, 6, STEP_MS).slice(1)).toEqual(gradient);
  });

  it('twinkles pixels independently', () => {
    expect(
      new Set(renderColors({ pattern: 'twinkle', colors: [RED, RED] }, 40)).size,
    ).toBeGreaterThan(10);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
    'strobes at most 3 times in any second at speed %i',
    (speed) => {
      const isLit = (timeMs) => renderColors({ pattern: 'strobe', speed }, 1, timeMs)[0] !== BLACK;
      const onsetTimes = Array.from({ length: 1000 }, (_, index) => 10 * (index + 1)).filter(
        (timeMs) => isLit(timeMs) && !isLit(timeMs - 10),
      );
      const spans = onsetTimes.slice(3).map((timeMs, index) => timeMs - onsetTimes[index]);
      expect(spans.length).toBeGreaterThan(0);
      expect(Math.min(...spans)).toBeGreaterThan(1000);
    },
  );

  it('mirrors any frame in the reverse direction', () => {
    fc.assert(
      fc.property(effects, fc.nat(86_400_000), (effect, timeMs) => {
        expect(renderColors({ ...effect, direction: 'reverse' }, 20, timeMs)).toEqual(
          renderColors({ ...effect, direction: 'forward' }, 20, timeMs).reverse(),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('renderLightState', () => {
  it.each([
    ['an effect at half brightness', { mode: 'effect', brightness: 50 }, BASE_EFFECT, '#800000'],
    ['off', { mode: 'effect', on: false }, BASE_EFFECT, BLACK],
    [
      'an unknown effect as the color fields',
      { mode: 'effect', r: 1, g: 2, b: 3 },
      null,
      '#010203',
    ],
  ])('renders %s', (_name, overrides, effect, expected) => {
    const state = buildLightState({ on: true, brightness: 100, ...overrides });
    expect(renderLightState(state, effect, 1, 0).map(formatHexColor)).toEqual([expected]);
  });
});

describe('standard lights', () => {
  it('spreads the palette without its black entries or gaps', () => {
    const effect = { ...BASE_EFFECT, colors: [RED, BLACK, BLUE], offPixelCount: 2 };
    expect([0, 1, 2].map((index) => formatHexColor(getSpreadColor(effect, index)))).toEqual([
      RED,
      BLUE,
      RED,
    ]);
  });

  it('never has a dark keyframe', () => {
    fc.assert(
      fc.property(effects, fc.nat(9), fc.nat(1000), (effect, lightIndex, keyframeIndex) => {
        expect(formatHexColor(getKeyframeColor(effect, lightIndex, 10, keyframeIndex))).not.toBe(
          BLACK,
        );
      }),
      { numRuns: 1000, seed: 1 },
    );
  });
});
