import { clsx } from 'clsx';
import { type CSSProperties, type ReactElement, type ReactNode, useId } from 'react';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  className?: string;
  renderOption: (option: Value) => ReactNode;
  isOptionDisabled?: (option: Value) => boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  className,
  renderOption,
  isOptionDisabled,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const name = useId();
  return (
    <div
      role="radiogroup"
      aria-label={label}
      className={clsx('flex min-h-control shrink-0 rounded-card bg-inset p-1', className)}
    >
      {options.map((option) => (
        <label
          key={option}
          className="choice flex min-h-8 flex-1 items-center justify-center whitespace-nowrap rounded-tile px-2 text-secondary font-semibold has-[:checked]:bg-primary has-[:checked]:text-on-solid"
        >
          <input
            type="radio"
            name={name}
            checked={option === value}
            disabled={isOptionDisabled?.(option)}
            onChange={() => onChange(option)}
          />
          {renderOption(option)}
        </label>
      ))}
    </div>
  );
}

interface SwitchProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Switch({ label, isChecked, onChange }: SwitchProps): ReactElement {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      onClick={() => onChange(!isChecked)}
      className="flex h-control shrink-0 items-center rounded-full"
    >
      <span
        className={clsx(
          'w-11 rounded-full p-0.5',
          isChecked ? 'bg-success-solid' : 'bg-neutral-solid',
        )}
      >
        <span
          className={clsx(
            'block size-5 rounded-full bg-white motion-safe:transition-transform',
            isChecked && 'translate-x-5',
          )}
        />
      </span>
    </button>
  );
}

interface SliderFieldProps {
  label: string;
  value: number;
  valueText: string;
  minimum?: number;
  maximum?: number;
  step?: number;
  /** A CSS background. By default the track is filled up to `value`. */
  trackBackground?: string;
  onChange: (value: number) => void;
}

export function SliderField({
  label,
  value,
  valueText,
  minimum = 1,
  maximum = 100,
  step,
  trackBackground,
  onChange,
}: SliderFieldProps): ReactElement {
  const id = useId();
  const percentage = (100 * (value - minimum)) / (maximum - minimum);
  const filledTrack = `linear-gradient(90deg, var(--color-accent) ${percentage}%, var(--color-track) 0)`;
  return (
    <div className="flex flex-col">
      <div className="flex justify-between">
        <label htmlFor={id} className="hint">
          {label}
        </label>
        <span className="text-secondary font-semibold text-link">{valueText}</span>
      </div>
      <input
        id={id}
        type="range"
        min={minimum}
        max={maximum}
        step={step}
        value={value}
        aria-valuetext={valueText}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        className="slider"
        style={{ '--slider-track': trackBackground ?? filledTrack } as CSSProperties}
      />
    </div>
  );
}
