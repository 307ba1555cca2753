import { useMutation } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { type ChangeEvent, type ReactElement, useMemo } from 'react';
import { IoDocumentText, IoDownloadOutline } from 'react-icons/io5';

import { Banner, Button, Dialog, IconAvatar, LoadingState } from '../../../components';
import { createId, useRecords } from '../../../data';
import { formatActionLabel } from '../bulkEditText';
import { useSaveDeviceChanges } from '../useDeviceEdits';
import { ImportPreview } from './ImportPreview';
import { CsvFileError, readDevicesCsv } from './parseDevicesCsv';
import { planImport } from './planImport';

const COLUMN_HINTS = {
  'Device ID':
    'Identifies the device. Leave it as exported. Devices that aren’t listed stay as they are.',
  Name: 'The name that the device should have.',
  Groups:
    'All of its groups, separated by semicolons. A new name creates a group. An empty cell means no group.',
};

function ColumnGuide({ onExport }: { onExport: () => void }): ReactElement {
  return (
    <div className="card p-4 text-secondary">
      <div className="mb-2 flex items-center justify-between">
        <h3 className="text-subheading font-semibold">Start from an export</h3>
        <Button icon={IoDownloadOutline} onClick={onExport}>
          Export all devices
        </Button>
      </div>
      <dl className="divide-y divide-divider">
        {Object.entries(COLUMN_HINTS).map(([header, hint]) => (
          <div key={header} className="flex py-2">
            <dt className="w-24 shrink-0 font-semibold">{header}</dt>
            <dd className="text-muted">{hint}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}

export function ImportDialog({
  onExport,
  onClose,
}: {
  onExport: () => void;
  onClose: () => void;
}): ReactElement {
  const { devices, groups } = useRecords();
  const fileRead = useMutation({ mutationFn: (file: File) => readDevicesCsv(file), gcTime: 0 });
  const mutation = useSaveDeviceChanges(onClose);
  const { data: csvFile, variables: file } = fileRead;
  const plan = useMemo(
    () => csvFile && planImport({ devices, groups }, csvFile.rows, createId),
    [csvFile, devices, groups],
  );
  const changes = plan?.errors.length === 0 ? plan.changes : [];

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const selectedFile = target.files?.item(0);
    if (selectedFile) fileRead.mutate(selectedFile);
    mutation.reset();
    // Choosing the same file again, after correcting it, must fire another event.
    target.value = '';
  }

  return (
    <Dialog
      title="Import names and groups"
      subtitle="You see every change before it’s saved. It’s all or nothing."
      mutation={mutation}
      summary={
        csvFile?.ignoredHeaders[0] && (
          <span className="line-clamp-2">
            Columns not imported: {csvFile.ignoredHeaders.join(', ')}
          </span>
        )
      }
      submitLabel={formatActionLabel(changes.length > 0 ? 'Change' : 'Import', changes.length)}
      canSubmit={changes.length > 0}
      onSubmit={() => mutation.mutate(changes)}
      onClose={onClose}
    >
      <label
        className={clsx(
          'choice flex items-center gap-3 rounded-card border-2 border-dashed border-neutral-solid bg-surface px-3 py-2 hover:border-accent',
          plan ? 'shrink-0' : 'flex-1 flex-col justify-center',
        )}
      >
        <input
          data-autofocus
          type="file"
          aria-label="CSV file"
          accept=".csv,.tsv,.txt"
          onChange={handleFileChange}
        />
        <IconAvatar tone="info" icon={IoDocumentText} />
        <span className={clsx('max-w-full truncate font-semibold', plan && 'flex-1')}>
          {file?.name ?? 'Drop a CSV file here'}
        </span>
        <span className="shrink-0 text-secondary font-semibold text-link">
          {file ? 'Choose another file' : 'or choose a file'}
        </span>
      </label>
      {fileRead.isPending && <LoadingState />}
      {fileRead.error && (
        <Banner tone="danger">
          {fileRead.error instanceof CsvFileError
            ? fileRead.error.message
            : 'The file couldn’t be opened. Choose it again.'}
        </Banner>
      )}
      {plan ? <ImportPreview plan={plan} /> : <ColumnGuide onExport={onExport} />}
    </Dialog>
  );
}
