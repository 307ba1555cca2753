import {
  applyLightStateChange,
  DEFAULT_LIGHT_STATE,
  findEffect,
  isGatewayReady,
} from '@eavelight/core';
import { keyBy, pick } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { IoColorPalette, IoFlash } from 'react-icons/io5';
import { useSearchParams } from 'react-router';

import {
  Banner,
  BulbRow,
  Button,
  defineColumn,
  ErrorBanner,
  Form,
  formatCount,
  NO_IDS,
  PageHeader,
  SectionCard,
} from '../../components';
import { subscribeToSessionChange, useCatalogs } from '../../data';
import { ActionFields, type ActionValues } from '../actions/ActionFields';
import { RequireNetworks } from '../overview/RequireNetworks';
import { describeGateway } from '../overview/networkText';
import { TargetTable } from '../targets/TargetTable';
import { TaskResultLabel } from '../targets/TaskResultLabel';
import { createBatchStore, useBatch } from '../targets/useBatch';
import { BatchProgress } from './BatchProgress';
import { createCommandTasks, getStateChange } from './commandTasks';
import { CurrentStateCell } from './CurrentStateCell';
import { getLightRows, type LightRow } from './lightRows';

/** Outlives the page, so that a long batch continues while the user looks at another one. */
const batchStore = createBatchStore();

subscribeToSessionChange(() => {
  batchStore.getState().abortController?.abort();
  batchStore.setState({ tasks: [], results: new Map() });
});

const COLUMNS = [
  defineColumn<LightRow>('Showing', 'w-44', (row) => <CurrentStateCell row={row} />),
  defineColumn<LightRow>('Result', 'w-44', ({ id, network }) => (
    <TaskResultLabel
      store={batchStore}
      taskId={id}
      fallback={!isGatewayReady(network) && describeGateway(network).label}
    />
  )),
];

function getInitialValues(effectId: string | null): ActionValues {
  const { kelvin, brightness } = DEFAULT_LIGHT_STATE;
  return {
    actionKind: effectId === null ? 'color' : 'effect',
    color: pick(DEFAULT_LIGHT_STATE, ['r', 'g', 'b']),
    kelvin,
    brightness,
    effectId,
  };
}

function LightControls(): ReactElement {
  const { catalogs, isPending, error } = useCatalogs();
  const [searchParams] = useSearchParams();
  const [values, setValues] = useState(() => getInitialValues(searchParams.get('effect')));
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const [showsUnfinishedOnly, setShowsUnfinishedOnly] = useState(false);
  const batch = useBatch(batchStore);
  const isFiltered = showsUnfinishedOnly && !batch.isRunning && batch.unfinishedCount > 0;
  const rows = useMemo(() => catalogs.flatMap(getLightRows), [catalogs]);
  const customEffects = useMemo(
    () =>
      keyBy(
        catalogs.flatMap(({ effects }) => effects),
        ({ id }) => id,
      ),
    [catalogs],
  );
  const selectedRows = rows.filter(({ id }) => selectedIds.has(id));
  const unreachableCount = selectedRows.filter(({ network }) => !isGatewayReady(network)).length;
  const effect = values.actionKind === 'effect' ? findEffect(values.effectId, customEffects) : null;
  const change = getStateChange(values, effect);
  const applyLabel = change
    ? `Apply to ${formatCount(selectedRows.length, 'group')}`
    : 'Choose an effect';

  return (
    <div className="grid flex-1 gap-3 xl:grid-cols-[1fr_23rem]">
      <div className="flex min-h-96 min-w-0 flex-col gap-3">
        <ErrorBanner error={error} />
        <TargetTable
          key={String(isFiltered)}
          rows={isFiltered ? rows.filter(({ id }) => batch.isUnfinished(id)) : rows}
          extraColumns={COLUMNS}
          isLoading={isPending}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
        <BatchProgress
          batch={batch}
          isFiltered={isFiltered}
          onFilterChange={setShowsUnfinishedOnly}
        />
      </div>
      <Form
        className="contents"
        onSubmit={() => change && batch.start(createCommandTasks(selectedRows, change, effect))}
      >
        <SectionCard icon={IoColorPalette} title="What to show">
          <BulbRow
            isAnimated
            appearance={{ state: applyLightStateChange(DEFAULT_LIGHT_STATE, change ?? {}), effect }}
          />
          <ActionFields
            kinds={['color', 'white', 'effect', 'off']}
            values={values}
            customSections={catalogs.map(({ network, effects }) => ({
              title: network.name,
              effects,
            }))}
            onChange={(changes) => setValues({ ...values, ...changes })}
          />
          {values.actionKind === 'off' && (
            <p className="hint">The lights stay off until a schedule or a person turns them on.</p>
          )}
          <div className="mt-auto flex flex-col gap-3">
            {effect?.networkId &&
              selectedRows.some(({ network }) => network.id !== effect.networkId) && (
                <p className="hint">
                  “{effect.name}” is copied to the networks that don’t have it.
                </p>
              )}
            {unreachableCount > 0 && (
              <Banner tone="warning">
                {formatCount(unreachableCount, 'selected group has', 'selected groups have')} no
                gateway online. Use the app on site for {unreachableCount === 1 ? 'it' : 'those'}.
              </Banner>
            )}
            <Button
              type="submit"
              variant="primary"
              icon={IoFlash}
              disabled={selectedRows.length === 0 || !change}
              isLoading={batch.isRunning}
            >
              {selectedRows.length === 0 ? 'Select groups to apply' : applyLabel}
            </Button>
          </div>
        </SectionCard>
      </Form>
    </div>
  );
}

export function LightsPage(): ReactElement {
  return (
    <>
      <PageHeader title="Lights" subtitle="Change many groups at once, across all your networks" />
      <RequireNetworks>{() => <LightControls />}</RequireNetworks>
    </>
  );
}
