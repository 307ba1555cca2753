import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';

import { control, useCommand } from './commands';
import { Panel } from './Controls';

const CLOCK_STEPS_MS = { '+1 hour': millisecondsInHour, '+1 day': millisecondsInDay };
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'long' });

export function ClockPanel(): ReactElement {
  const runCommand = useCommand();
  const { data: time } = useQuery({ queryKey: ['time'], queryFn: () => control.getTime() });
  const [targetText, setTargetText] = useState('');

  async function advanceClock(stepMs: number): Promise<void> {
    await control.setTime((await control.getTime()) + stepMs);
  }

  return (
    <Panel title="Clock">
      <time>{time === undefined ? 'Loading…' : TIME_FORMAT.format(time)}</time>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <button key={label} onClick={() => runCommand(() => advanceClock(stepMs))}>
            {label}
          </button>
        ))}
        <button onClick={() => runCommand(() => control.setTime(Date.now()))}>Real time</button>
      </div>
      <form
        className="buttons"
        onSubmit={(event) => {
          event.preventDefault();
          runCommand(() => control.setTime(new Date(targetText).getTime()));
        }}
      >
        <input
          type="datetime-local"
          aria-label="New date and time"
          required
          min="2001-01-01T00:00"
          max="2199-12-31T23:59"
          value={targetText}
          onChange={(event) => setTargetText(event.target.value)}
        />
        <button className="primary">Set</button>
      </form>
    </Panel>
  );
}
