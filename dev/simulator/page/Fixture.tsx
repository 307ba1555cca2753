import { type CSSProperties, memo, type ReactElement } from 'react';

import type { DeviceSummary } from '../types';
import { formatStatus } from './labels';

export interface FixtureProps {
  device: DeviceSummary;
  isSelected: boolean;
  onSelect: (deviceId: string) => void;
}

const FAN_BLADE_ANGLES = [0, 90, 180, 270];

function getLightStyle({ output }: DeviceSummary): CSSProperties {
  return { color: output.color, transitionDuration: `${output.transitionMs}ms` };
}

function Downlight({ device }: { device: DeviceSummary }): ReactElement {
  return <span className="downlight" style={getLightStyle(device)} />;
}

function PixelStrip({ device }: { device: DeviceSummary }): ReactElement {
  const { pixels } = device.output;
  return (
    <span className="strip">
      {Array.from({ length: pixels?.length ?? device.pixelCount }, (_, index) => (
        <span
          key={index}
          className="pixel"
          style={pixels ? { color: pixels[index] } : getLightStyle(device)}
        />
      ))}
    </span>
  );
}

function Fan({ device }: { device: DeviceSummary }): ReactElement {
  const speed = device.output.speed ?? 0;
  return (
    <svg
      className="fan"
      viewBox="-40 -40 80 80"
      style={{ animationDuration: speed > 0 ? `${2_400 - speed * 20}ms` : '0s' }}
      aria-hidden
    >
      {FAN_BLADE_ANGLES.map((angle) => (
        <path
          key={angle}
          d="M-3 -6 L-9 -32 Q0 -42 9 -32 L3 -6 Z"
          transform={`rotate(${angle + 45})`}
        />
      ))}
      <circle r="7" />
    </svg>
  );
}

export const Fixture = memo(function Fixture({ device, isSelected, onSelect }: FixtureProps) {
  const LightDrawing = device.type === 'pixel' ? PixelStrip : Downlight;
  return (
    <button
      className="fixture"
      aria-pressed={isSelected}
      data-type={device.type}
      data-blinking={device.output.isBlinking}
      onClick={() => onSelect(device.id)}
    >
      {device.type === 'fan' ? <Fan device={device} /> : <LightDrawing device={device} />}
      <span className="fixture-name">{device.name}</span>
      <span className={device.isPowered ? 'caption' : 'caption danger'}>
        {formatStatus(device)}
      </span>
      {!device.isInRange && <span className="caption warning">Out of range</span>}
    </button>
  );
});

export const FixtureDot = memo(function FixtureDot({ device, isSelected, onSelect }: FixtureProps) {
  return (
    <button
      className="dot"
      title={`${device.name}: ${formatStatus(device)}`}
      tabIndex={-1}
      aria-pressed={isSelected}
      data-blinking={device.output.isBlinking}
      data-offline={!device.isPowered || !device.isInRange}
      style={{ color: device.output.isOn ? device.output.color : undefined }}
      onClick={() => onSelect(device.id)}
    />
  );
});
