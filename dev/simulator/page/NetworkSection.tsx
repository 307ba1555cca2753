import { memo, useState } from 'react';

import { Fixture, FixtureDot, type FixtureProps } from './Fixture';
import { MAX_HOUSE_DEVICE_COUNT, type Section } from './sections';

interface NetworkSectionProps {
  section: Section;
  selectedId: string | null;
  onSelect: FixtureProps['onSelect'];
}

function arePropsEqual(previous: NetworkSectionProps, next: NetworkSectionProps): boolean {
  const previousDevices = previous.section.devices;
  return (
    previous.selectedId === next.selectedId &&
    previous.onSelect === next.onSelect &&
    previousDevices.length === next.section.devices.length &&
    next.section.devices.every((device, index) => device === previousDevices[index])
  );
}

export const NetworkSection = memo(function NetworkSection({
  section: { title, devices },
  selectedId,
  onSelect,
}: NetworkSectionProps) {
  const [searchText, setSearchText] = useState('');
  const isSearchable = devices.length > MAX_HOUSE_DEVICE_COUNT;
  const query = isSearchable ? searchText.trim().toLowerCase() : '';
  const matches = devices.filter((device) => device.name.toLowerCase().includes(query));
  const isHouse = matches.length <= MAX_HOUSE_DEVICE_COUNT;
  const Drawing = isHouse ? Fixture : FixtureDot;
  const onCount = devices.filter((device) => device.output.isOn).length;
  const devicesWithCode = matches.filter(({ address, setupCode }) => address === null && setupCode);

  return (
    <section className="card network" aria-label={title}>
      <header>
        <h2>{title}</h2>
        {isSearchable && (
          <input
            type="search"
            aria-label={`Find a light in ${title}`}
            placeholder="Find a light"
            value={searchText}
            onChange={(event) => setSearchText(event.target.value)}
          />
        )}
        <span className="secondary">
          {onCount.toLocaleString()} of {devices.length.toLocaleString()} on
        </span>
      </header>
      <div className="night">
        {matches.length === 0 ? (
          <p className="secondary">No light has that name.</p>
        ) : (
          <div className={isHouse ? 'house' : 'site'}>
            {matches.map((device) => (
              <Drawing
                key={device.id}
                device={device}
                isSelected={device.id === selectedId}
                onSelect={onSelect}
              />
            ))}
          </div>
        )}
      </div>
      {devicesWithCode.map(({ id, name, setupCode }) => (
        <p key={id} className="secondary">
          Setup code of {name}: <code>{setupCode}</code>
        </p>
      ))}
    </section>
  );
}, arePropsEqual);
