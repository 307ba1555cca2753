import { getDirectGroups } from '@eavelight/core';
import { getNameError } from '@eavelight/core/text';
import { type ReactElement, useMemo, useRef, useState } from 'react';

import {
  defineColumn,
  Dialog,
  formatCount,
  SegmentedControl,
  TextCell,
  TextField,
  TitleCell,
  VirtualTable,
} from '../../../components';
import { useRecords } from '../../../data';
import { formatActionLabel } from '../bulkEditText';
import { type DeviceChange, isRenamed } from '../deviceChanges';
import { type BulkDialogProps, useSaveDeviceChanges } from '../useDeviceEdits';
import { applyRenameRule, type RenameRule, validateRenameRule } from './renamePattern';

const MODE_LABELS = { pattern: 'Use a pattern', replace: 'Find and replace' };
const PLACEHOLDER_LABELS = {
  '{name}': 'Current name',
  '{group}': 'Group',
  '{n}': '1, 2, 3',
  '{nnn}': '001, 002, 003',
};
const INITIAL_RULE: RenameRule = {
  mode: 'pattern',
  pattern: '{name}',
  firstNumber: '1',
  searchText: '',
  replacement: '',
};

const COLUMNS = [
  defineColumn<DeviceChange>('Current name', 'flex-1', ({ previousName }) => (
    <TextCell isMuted text={previousName} />
  )),
  defineColumn<DeviceChange>('New name', 'flex-1', (change) => {
    const error = getNameError(change.name);
    if (error) return <p className="text-danger">{error}</p>;
    return isRenamed(change) ? (
      <TitleCell title={change.name} />
    ) : (
      <TextCell isMuted text="No change" />
    );
  }),
];

function summarizeNames(rows: readonly DeviceChange[], { mode }: RenameRule): string {
  const repeatCount = rows.length - new Set(rows.map(({ name }) => name)).size;
  const repeatText = `${formatCount(repeatCount, 'name repeats', 'names repeat')}.`;
  if (mode === 'replace') return repeatCount > 0 ? repeatText : '';
  return repeatCount > 0
    ? `${repeatText} Add {n} to tell them apart.`
    : 'Numbers follow the order of the table.';
}

export function RenameDialog({ devices, onClose }: BulkDialogProps): ReactElement {
  const { groups } = useRecords();
  const patternRef = useRef<HTMLInputElement>(null);
  const [rule, setRule] = useState(
    devices.length === 1 ? { ...INITIAL_RULE, pattern: devices[0]!.name } : INITIAL_RULE,
  );
  const mutation = useSaveDeviceChanges(onClose);
  const rows = useMemo(
    () =>
      devices.map(({ id, name }, index): DeviceChange => {
        const groupName = getDirectGroups({ groups }, id)[0]?.name ?? '';
        return {
          id,
          previousName: name,
          name: applyRenameRule(rule, { name, groupName, index }),
          addedGroups: [],
          removedGroups: [],
        };
      }),
    [devices, groups, rule],
  );
  const errors = validateRenameRule(rule);
  const changes = rows.filter(isRenamed);
  const invalidRow = changes.find(({ name }) => getNameError(name));
  const canSave = changes.length > 0 && !invalidRow && Object.keys(errors).length === 0;
  const updateRule = (fields: Partial<RenameRule>): void => setRule({ ...rule, ...fields });

  function insertPlaceholder(placeholder: string): void {
    const input = patternRef.current!;
    input.setRangeText(placeholder, input.selectionStart ?? 0, input.selectionEnd ?? 0, 'end');
    input.focus();
    updateRule({ pattern: input.value });
  }

  return (
    <Dialog
      title={formatActionLabel('Rename', devices.length)}
      isDirty={changes.length > 0}
      mutation={mutation}
      summary={
        invalidRow ? (
          <span className="text-danger">
            “{invalidRow.previousName}”: {getNameError(invalidRow.name)}
          </span>
        ) : (
          summarizeNames(rows, rule)
        )
      }
      submitLabel={formatActionLabel('Rename', canSave ? changes.length : 0)}
      canSubmit={canSave}
      onSubmit={() => mutation.mutate(changes)}
      onClose={onClose}
    >
      <div className="card flex flex-col gap-3 p-3">
        <SegmentedControl
          label="How to rename"
          options={['pattern', 'replace']}
          value={rule.mode}
          renderOption={(mode) => MODE_LABELS[mode]}
          onChange={(mode) => updateRule({ mode })}
        />
        {rule.mode === 'pattern' ? (
          <>
            <div className="flex gap-3">
              <TextField
                ref={patternRef}
                data-autofocus
                label="Pattern"
                className="flex-1"
                value={rule.pattern}
                error={errors.pattern}
                onChange={(event) => updateRule({ pattern: event.target.value })}
              />
              <TextField
                label="First number"
                className="w-32"
                inputMode="numeric"
                value={rule.firstNumber}
                error={errors.firstNumber}
                onChange={(event) => updateRule({ firstNumber: event.target.value })}
              />
            </div>
            <div className="flex flex-wrap items-center gap-2">
              <span className="hint">Insert</span>
              {Object.entries(PLACEHOLDER_LABELS).map(([placeholder, label]) => (
                <button
                  key={placeholder}
                  type="button"
                  className="chip"
                  onClick={() => insertPlaceholder(placeholder)}
                >
                  <span className="text-link">{placeholder}</span> {label}
                </button>
              ))}
            </div>
          </>
        ) : (
          <div className="flex gap-3">
            <TextField
              label="Find"
              className="flex-1"
              hint="Upper and lower case both match."
              value={rule.searchText}
              onChange={(event) => updateRule({ searchText: event.target.value })}
            />
            <TextField
              label="Replace with"
              className="flex-1"
              value={rule.replacement}
              onChange={(event) => updateRule({ replacement: event.target.value })}
            />
          </div>
        )}
      </div>
      <VirtualTable label="Preview" rows={rows} columns={COLUMNS} rowHeight={36} />
    </Dialog>
  );
}
