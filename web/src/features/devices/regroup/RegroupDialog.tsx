import { filterByName } from '@eavelight/core';
import { type ReactElement, useMemo, useState } from 'react';
import { IoAdd, IoLayersOutline } from 'react-icons/io5';

import {
  Badge,
  Banner,
  Button,
  defineColumn,
  Dialog,
  EmptyState,
  FieldError,
  formatCount,
  NO_IDS,
  SearchField,
  SegmentedControl,
  TitleCell,
  VirtualTable,
} from '../../../components';
import { createId, useRecords } from '../../../data';
import { describeDelivery, formatActionLabel } from '../bulkEditText';
import { type GroupReference, normalizeName } from '../deviceChanges';
import { getNameKey, getNewGroupError } from '../groupNames';
import { type BulkDialogProps, useSaveDeviceChanges } from '../useDeviceEdits';
import { getGroupOptions, type GroupOption, planRegroup, type RegroupMode } from './planRegroup';

const MODES = {
  move: {
    label: 'Move to',
    verb: 'Move',
    hint: 'They leave every other group, and its schedules.',
  },
  add: { label: 'Add to', verb: 'Add', hint: 'They also stay in their current groups.' },
  remove: {
    label: 'Take out of',
    verb: 'Take out',
    hint: 'They stay in the network and in their other groups.',
  },
};

const COLUMNS = [
  defineColumn<GroupOption>('Group', 'flex-1', ({ name }) => <TitleCell title={name} />),
  defineColumn<GroupOption>('Size', 'w-32 text-muted', ({ deviceCount }) =>
    deviceCount === null ? (
      <Badge tone="info" label="New group" />
    ) : (
      formatCount(deviceCount, 'device')
    ),
  ),
];

export function RegroupDialog({ devices, onClose }: BulkDialogProps): ReactElement {
  const { network, groups } = useRecords();
  const [mode, setMode] = useState<RegroupMode>('move');
  const [query, setQuery] = useState('');
  const [newGroups, setNewGroups] = useState<GroupReference[]>([]);
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const mutation = useSaveDeviceChanges(onClose);
  const options = useMemo(() => getGroupOptions(groups, newGroups), [groups, newGroups]);
  const selectedGroups = useMemo(
    () => options.filter(({ id }) => selectedIds.has(id)).map(({ group }) => group),
    [options, selectedIds],
  );
  const changes = useMemo(
    () => planRegroup({ groups }, devices, mode, selectedGroups),
    [groups, devices, mode, selectedGroups],
  );
  const matches = filterByName(options, query);
  const newName = normalizeName(query);
  const newNameKey = getNameKey(newName);
  const isNewName =
    mode !== 'remove' && newName !== '' && !options.some(({ id }) => id === newNameKey);
  const nameError = isNewName ? getNewGroupError(groups, newName, newGroups.length) : undefined;
  const canCreate = isNewName && nameError === undefined;

  function addNewGroup(): void {
    setNewGroups([{ id: createId(), name: newName }, ...newGroups]);
    setSelectedIds(new Set([...selectedIds, newNameKey]));
    setQuery('');
  }

  return (
    <Dialog
      title={formatActionLabel('Regroup', devices.length)}
      isDirty={selectedGroups.length > 0}
      mutation={mutation}
      summary={
        selectedGroups.length === 0
          ? 'Choose one or more groups.'
          : `${formatCount(selectedGroups.length, 'group')} chosen. ${changes.length > 0 ? MODES[mode].hint : 'Nothing would change.'}`
      }
      submitLabel={formatActionLabel(MODES[mode].verb, changes.length)}
      canSubmit={changes.length > 0}
      onSubmit={() => mutation.mutate(changes)}
      onClose={onClose}
    >
      <div className="card flex flex-col gap-3 p-3">
        <SegmentedControl
          label="Change"
          options={['move', 'add', 'remove']}
          value={mode}
          renderOption={(option) => MODES[option].label}
          onChange={setMode}
        />
        <div className="flex gap-2">
          <SearchField
            data-autofocus
            label="Search groups, or type a new name"
            className="flex-1"
            value={query}
            onChange={setQuery}
            onEnter={canCreate && matches.length === 0 ? addNewGroup : undefined}
          />
          {isNewName && (
            <Button icon={IoAdd} disabled={!canCreate} onClick={addNewGroup}>
              Create group
            </Button>
          )}
        </div>
        <FieldError message={nameError} />
      </div>
      <VirtualTable
        label="Groups"
        rows={matches}
        columns={COLUMNS}
        selection={{ ids: selectedIds, onChange: setSelectedIds, getLabel: ({ name }) => name }}
        emptyState={
          <EmptyState
            icon={IoLayersOutline}
            title="No groups to choose from"
            message={
              canCreate ? `Create “${newName}” with the button above.` : 'Type a name above.'
            }
          />
        }
      />
      <Banner tone="info">{describeDelivery(network)}</Banner>
    </Dialog>
  );
}
