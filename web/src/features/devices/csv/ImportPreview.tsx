import { getNameListValues } from '@eavelight/core/text';
import { type ReactElement, useMemo } from 'react';
import { IoCheckmark, IoLayers } from 'react-icons/io5';

import {
  Badge,
  Banner,
  defineColumn,
  EmptyState,
  formatCount,
  formatNumber,
  TextCell,
  TitleCell,
  VirtualTable,
} from '../../../components';
import { useRecords } from '../../../data';
import { getNewGroups, isRegrouped, isRenamed, joinNames } from '../deviceChanges';
import type { ImportPlan, RowError } from './planImport';

type ChangeRow = ImportPlan['changes'][number];

const ERROR_COLUMNS = [
  defineColumn<RowError & { id: string }>(
    'Row',
    'w-16 font-semibold',
    ({ rowNumber }) => rowNumber,
  ),
  defineColumn<RowError & { id: string }>(
    'Problem',
    'flex-1 break-words',
    ({ message }) => message,
  ),
];

const CHANGE_COLUMNS = [
  defineColumn<ChangeRow>('Row', 'w-16 text-muted', ({ rowNumber }) => rowNumber),
  defineColumn<ChangeRow>('Device', 'flex-1', (change) => (
    <TitleCell
      title={change.name}
      subtitle={isRenamed(change) ? `was ${change.previousName}` : undefined}
    />
  )),
  defineColumn<ChangeRow>('Leaves', 'flex-1', ({ removedGroups }) => (
    <TextCell isMuted text={joinNames(removedGroups)} />
  )),
  defineColumn<ChangeRow>(
    'Joins',
    'flex-1',
    ({ addedGroups }) =>
      addedGroups.length > 0 && <Badge tone="success" label={joinNames(addedGroups)} />,
  ),
];

export function ImportPreview({
  plan: { changes, errors, unchangedCount },
}: {
  plan: ImportPlan;
}): ReactElement {
  const newGroups = getNewGroups(useRecords(), changes);
  const errorRows = useMemo(
    () => errors.map((error) => ({ ...error, id: String(error.rowNumber) })),
    [errors],
  );
  if (errors.length > 0) {
    return (
      <>
        <Banner tone="danger">
          <b>{formatCount(errors.length, 'row needs', 'rows need')} fixing.</b> Nothing is imported
          until every row is right. Correct the file, then choose it again.
        </Banner>
        <VirtualTable label="Errors" rows={errorRows} columns={ERROR_COLUMNS} />
      </>
    );
  }
  if (changes.length === 0)
    return (
      <EmptyState
        icon={IoCheckmark}
        title="Nothing to change"
        message={`The ${formatCount(unchangedCount, 'row')} in this file already ${unchangedCount === 1 ? 'matches' : 'match'} the network.`}
      />
    );
  const counts = {
    Renamed: changes.filter(isRenamed).length,
    Regrouped: changes.filter(isRegrouped).length,
    [newGroups.length === 1 ? 'New group' : 'New groups']: newGroups.length,
    Unchanged: unchangedCount,
  };
  return (
    <>
      <ul className="card grid grid-cols-4 divide-x divide-divider">
        {Object.entries(counts).map(([label, count]) => (
          <li key={label} className="px-4 py-2">
            <b className="block text-heading">{formatNumber(count)}</b>{' '}
            <span className="hint">{label}</span>
          </li>
        ))}
      </ul>
      {newGroups.length > 0 && (
        <Banner tone="info" icon={IoLayers}>
          This creates {getNameListValues(newGroups).names}. Check the spelling if you meant an
          existing group.
        </Banner>
      )}
      <VirtualTable label="Changes" rows={changes} columns={CHANGE_COLUMNS} rowHeight={48} />
    </>
  );
}
