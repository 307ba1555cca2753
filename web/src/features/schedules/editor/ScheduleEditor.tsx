import { MAX_PRIORITY, MIN_PRIORITY, resolveAction, sortByName } from '@eavelight/core';
import {
  describeGroups,
  describePriority,
  i18n,
  type ScheduleEditorParams,
} from '@eavelight/core/text';
import { partition, range } from 'es-toolkit';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { IoEye, IoLayers } from 'react-icons/io5';

import {
  BulbRow,
  Dialog,
  FieldError,
  SectionCard,
  SelectField,
  TextField,
} from '../../../components';
import { useRecords } from '../../../data';
import { getGroupRows } from '../../targets/targetRows';
import { TargetTable } from '../../targets/TargetTable';
import { ActionCard } from './ActionCard';
import { DraftDetails } from './DraftDetails';
import { RepeatCard } from './RepeatCard';
import { TimeCard } from './TimeCard';
import { type ScheduleFieldsProps, useScheduleForm } from './useScheduleForm';

const t = i18n.getFixedT(null, 'schedules');

function GroupsCard({ values, errors, onChange }: ScheduleFieldsProps): ReactElement {
  const { network, groups } = useRecords();
  const [initialIds] = useState(() => new Set(values.groupIds));
  const rows = useMemo(() => {
    const orderedGroups = partition(sortByName(Object.values(groups)), ({ id }) =>
      initialIds.has(id),
    ).flat();
    return getGroupRows({ network, groups: orderedGroups });
  }, [network, groups, initialIds]);
  return (
    <SectionCard
      icon={IoLayers}
      title={t('groups.label')}
      trailing={
        <span className="hint max-w-[70%] truncate">{describeGroups(groups, values.groupIds)}</span>
      }
    >
      <TargetTable
        rows={rows}
        tableClassName="h-56 rounded-tile border border-track"
        selectedIds={new Set(values.groupIds)}
        onSelectionChange={(ids) => onChange({ groupIds: [...ids] })}
      />
      <FieldError message={errors.groupIds} />
    </SectionCard>
  );
}

export function ScheduleEditor({
  params,
  onClose,
}: {
  params: ScheduleEditorParams;
  onClose: () => void;
}): ReactElement {
  const records = useRecords();
  const form = useScheduleForm(params, onClose);
  const { values, errors, onChange } = form.fieldsProps;
  const previewedDraft = useDeferredValue(form.draft);
  return (
    <Dialog
      size="large"
      title={t(params.scheduleId ? 'details.edit' : 'add.custom')}
      subtitle={`${records.network.name} · times in ${records.network.timezone}`}
      isDirty={form.isDirty}
      mutation={form.mutation}
      summary={<span className="text-danger">{Object.values(errors).join(' ')}</span>}
      submitLabel={t('editor.save')}
      onSubmit={form.submit}
      onClose={onClose}
    >
      <div className="grid items-start gap-3 lg:grid-cols-[1fr_35%]">
        <div className="flex min-w-0 flex-col gap-3">
          <div className="card grid grid-cols-2 gap-4 p-4">
            <TextField
              data-autofocus
              label={i18n.t('name')}
              placeholder={form.suggestedName}
              value={values.name}
              error={errors.name}
              onChange={(event) => onChange({ name: event.target.value })}
            />
            <SelectField
              label={t('editor.priority')}
              hint={t('editor.priorityHint')}
              value={values.priority}
              onChange={(event) => onChange({ priority: Number(event.target.value) })}
            >
              {range(MIN_PRIORITY, MAX_PRIORITY + 1).map((priority) => (
                <option key={priority} value={priority}>
                  {describePriority(priority)}
                </option>
              ))}
            </SelectField>
          </div>
          <GroupsCard {...form.fieldsProps} />
          <ActionCard {...form.fieldsProps} />
          <TimeCard {...form.fieldsProps} />
          <RepeatCard {...form.fieldsProps} />
        </div>
        <SectionCard icon={IoEye} title="Preview" className="top-0 lg:sticky">
          <BulbRow isAnimated appearance={resolveAction(records, form.action)} />
          {previewedDraft ? (
            <DraftDetails draft={previewedDraft} />
          ) : (
            <p className="hint">
              Choose the groups and what they show to see the first run and any overlaps.
            </p>
          )}
        </SectionCard>
      </div>
    </Dialog>
  );
}
