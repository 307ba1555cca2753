import type { Schedule } from '@eavelight/api';
import { getScheduleSyncStatus, sortByUpcomingDate, isGatewayReady } from '@eavelight/core';
import { i18n, type ScheduleEditorParams } from '@eavelight/core/text';
import { type ReactElement, useMemo, useState } from 'react';
import { IoAdd, IoAlarmOutline, IoTime } from 'react-icons/io5';

import { Banner, Button, EmptyState, formatCount } from '../../components';
import { useRecords } from '../../data';
import { CopySourceTable } from '../targets/CopySourceTable';
import { CopySchedulesDialog } from './copy/CopySchedulesDialog';
import { DeleteScheduleDialog } from './DeleteScheduleDialog';
import { ScheduleEditor } from './editor/ScheduleEditor';
import { NoGroupsState } from './NoGroupsState';
import { defineScheduleColumns } from './scheduleColumns';
import { useScheduleContext } from './useScheduleContext';

const t = i18n.getFixedT(null, 'schedules');

export function SchedulesPage(): ReactElement {
  const records = useRecords();
  const { today, now, timezone } = useScheduleContext(records);
  const [editorParams, setEditorParams] = useState<ScheduleEditorParams | null>(null);
  const [scheduleToDelete, setScheduleToDelete] = useState<Schedule | null>(null);
  const [schedulesToCopy, setSchedulesToCopy] = useState<Schedule[] | null>(null);
  const columns = useMemo(() => defineScheduleColumns(setEditorParams, setScheduleToDelete), []);
  const schedules = useMemo(
    () => sortByUpcomingDate(Object.values(records.schedules), today),
    [records.schedules, today],
  );
  const waitingCount = schedules.filter(
    (schedule) => getScheduleSyncStatus(records, schedule, now).pendingDeviceCount > 0,
  ).length;
  const addButton = (
    <Button variant="primary" icon={IoAdd} onClick={() => setEditorParams({})}>
      {t('add.custom')}
    </Button>
  );
  const waitingBanner = waitingCount > 0 && !isGatewayReady(records.network) && (
    <Banner tone="info" icon={IoTime}>
      <b>{formatCount(waitingCount, 'schedule is', 'schedules are')} waiting.</b> No gateway is
      online here, so a phone on site will apply the changes: open the app near the lights.
    </Banner>
  );

  if (schedules.length === 0 && Object.keys(records.groups).length === 0) return <NoGroupsState />;
  return (
    <>
      {schedules.length === 0 ? (
        <EmptyState icon={IoAlarmOutline} title={t('empty.title')} message={t('empty.message')}>
          {addButton}
        </EmptyState>
      ) : (
        <>
          <CopySourceTable
            label={t('title')}
            searchLabel={t('search')}
            rows={schedules}
            columns={columns}
            copyLabelSuffix="to…"
            primaryButton={addButton}
            banner={waitingBanner}
            onCopy={setSchedulesToCopy}
          />
          <p className="text-xs text-muted">Times are local to the lights ({timezone}).</p>
        </>
      )}
      {editorParams && (
        <ScheduleEditor params={editorParams} onClose={() => setEditorParams(null)} />
      )}
      {scheduleToDelete && (
        <DeleteScheduleDialog
          schedule={scheduleToDelete}
          onClose={() => setScheduleToDelete(null)}
        />
      )}
      {schedulesToCopy && (
        <CopySchedulesDialog schedules={schedulesToCopy} onClose={() => setSchedulesToCopy(null)} />
      )}
    </>
  );
}
