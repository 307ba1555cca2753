import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';

import fixture from '../../packages/core/src/schedules/fixtures/scheduleCases.json';

const PROCESS_TIMEZONES = ['UTC', 'America/New_York', 'Pacific/Kiritimati', 'Australia/Lord_Howe'];
const ENVIRONMENTS = PROCESS_TIMEZONES.flatMap((timeZone) =>
  [false, true].map((isPolyfilled) => ({ timeZone, isPolyfilled })),
);

/** Jest cannot change the time zone of its own process. */
function evaluateInChildProcess({ timeZone, isPolyfilled }) {
  const contents = `${isPolyfilled ? "import '@eavelight/core/polyfills';" : ''} import './printTransitions';`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    platform: 'node',
    write: false,
  });
  const options = { input: outputFiles[0].text, env: { ...process.env, TZ: timeZone } };
  return JSON.parse(execFileSync(process.execPath, options).toString());
}

describe.each(ENVIRONMENTS)('TZ $timeZone, polyfills $isPolyfilled', (environment) => {
  let output;
  beforeAll(() => {
    output = evaluateInChildProcess(environment);
  });

  test('the process has that Intl and keeps its default time zone', () => {
    expect(output).toMatchObject(environment);
  });

  test.each(fixture.cases.map((testCase, caseIndex) => ({ ...testCase, caseIndex })))(
    '$name',
    ({ schedules, expected, caseIndex }) => {
      const actual = output.transitions[caseIndex];
      const usesSun = schedules.some(
        ({ startKind, endKind }) => startKind !== 'time' || endKind !== 'time',
      );
      expect(actual.map(({ scheduleId }) => scheduleId)).toEqual(
        expected.map(({ scheduleId }) => scheduleId),
      );
      expected.forEach(({ occursAt }, index) => {
        const errorMinutes =
          Math.abs(Date.parse(actual[index].occursAt) - Date.parse(occursAt)) / 60_000;
        expect(errorMinutes).toBeLessThanOrEqual(usesSun ? fixture.sunToleranceMinutes : 0);
      });
    },
  );
});
