import type { Group } from '@eavelight/api';
import { filterByName, getAssignableGroups, getDirectGroups } from '@eavelight/core';
import { getNameError } from '@eavelight/core/text';
import { unionBy } from 'es-toolkit';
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
} from '../../components';
import { createId, useRecords } from '../../data';
import { describeDelivery, formatActionLabel } from './bulkEditText';
import { getNameKey, type GroupReference, normalizeName, planDeviceChange } from './deviceChanges';
import { type BulkDialogProps, useSaveDeviceChanges } from './useDeviceEdits';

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

/** A new group has no `deviceIds`. */
type GroupRow = GroupReference & Partial<Pick<Group, 'deviceIds'>>;

const COLUMNS = [
  defineColumn<GroupRow>('Group', 'flex-1', ({ name }) => <TitleCell title={name} />),
  defineColumn<GroupRow>('Size', 'w-32 text-muted', ({ deviceIds }) =>
    deviceIds ? formatCount(deviceIds.length, 'device') : <Badge tone="info" label="New group" />,
  ),
];

export function RegroupDialog({ devices, onClose }: BulkDialogProps): ReactElement {
  const records = useRecords();
  const [mode, setMode] = useState<keyof typeof MODES>('move');
  const [query, setQuery] = useState('');
  const [newGroups, setNewGroups] = useState<GroupRow[]>([]);
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const mutation = useSaveDeviceChanges(onClose);
  const groups = useMemo(
    () => unionBy<GroupRow, string>(newGroups, getAssignableGroups(records.groups), ({ id }) => id),
    [newGroups, records.groups],
  );
  const changes = useMemo(() => {
    const selectedGroups = groups.filter(({ id }) => selectedIds.has(id));
    if (selectedGroups.length === 0) return [];
    return devices.flatMap((device) => {
      const otherGroups =
        mode === 'move'
          ? []
          : getDirectGroups(records, device.id).filter(({ id }) => !selectedIds.has(id));
      return (
        planDeviceChange(records, device, {
          groups: mode === 'remove' ? otherGroups : [...otherGroups, ...selectedGroups],
        }) ?? []
      );
    });
  }, [devices, groups, mode, records, selectedIds]);
  const newName = normalizeName(query);
  const isNewName =
    mode !== 'remove' &&
    newName !== '' &&
    !groups.some(({ name }) => getNameKey(name) === getNameKey(newName));
  const nameError = isNewName ? getNameError(newName) : undefined;

  function addNewGroup(): void {
    const id = createId();
    setNewGroups([{ id, name: newName }, ...newGroups]);
    setSelectedIds(new Set([...selectedIds, id]));
    setQuery('');
  }

  return (
    <Dialog
      title={formatActionLabel('Regroup', devices.length)}
      isDirty={selectedIds.size > 0}
      mutation={mutation}
      summary={
        selectedIds.size === 0
          ? 'Choose one or more groups.'
          : `${formatCount(selectedIds.size, 'group')} chosen. ${changes.length > 0 ? MODES[mode].hint : 'Nothing would change.'}`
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
            label="Search groups, or type a new name"
            className="flex-1"
            value={query}
            onChange={setQuery}
          />
          {isNewName && (
            <Button icon={IoAdd} disabled={nameError !== undefined} onClick={addNewGroup}>
              Create group
            </Button>
          )}
        </div>
        <FieldError message={nameError} />
      </div>
      <VirtualTable
        label="Groups"
        rows={filterByName(groups, query)}
        columns={COLUMNS}
        selection={{ ids: selectedIds, onChange: setSelectedIds, getLabel: ({ name }) => name }}
        emptyState={
          <EmptyState
            icon={IoLayersOutline}
            title="No groups to choose from"
            message={
              isNewName ? `Create “${newName}” with the button above.` : 'Type a name above.'
            }
          />
        }
      />
      <Banner tone="info">{describeDelivery(records.network)}</Banner>
    </Dialog>
  );
}
