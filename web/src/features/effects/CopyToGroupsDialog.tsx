import type { Effect } from '@eavelight/api';
import { createEffectChange, DEFAULT_LIGHT_STATE, MAX_SCENES_PER_GROUP } from '@eavelight/core';
import { memoize } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';

import { ErrorBanner, NO_IDS } from '../../components';
import { api, createId, useCatalogs } from '../../data';
import { BatchDialog } from '../targets/BatchDialog';
import type { Task } from '../targets/runBatch';
import { getGroupRows, type TargetRow } from '../targets/targetRows';
import { TargetTable } from '../targets/TargetTable';
import { defineResultColumn } from '../targets/TaskResultLabel';
import { createBatchStore } from '../targets/useBatch';
import { createEffectResolver } from './copyEffects';

/** A group's task keeps its idempotency key, so that running it again adds no second scene. */
function createSceneTaskFactory(effect: Effect): (row: TargetRow) => Task {
  const resolveEffectId = createEffectResolver(effect);
  const getSceneId = memoize((_groupId: string) => createId());
  return ({ id: groupId, network }) => ({
    id: groupId,
    networkId: network.id,
    run: async () => {
      const id = getSceneId(groupId);
      const state = {
        ...DEFAULT_LIGHT_STATE,
        ...createEffectChange(await resolveEffectId(network.id), effect),
      };
      await api.createScene(
        network.id,
        groupId,
        { id, name: effect.name, builtIn: false, randomized: false, state },
        { idempotencyKey: id },
      );
      return 'Saved as a scene';
    },
  });
}

export function CopyToGroupsDialog({
  effect,
  onClose,
}: {
  effect: Effect;
  onClose: () => void;
}): ReactElement {
  const { catalogs, isPending, error } = useCatalogs();
  const rows = useMemo(() => catalogs.flatMap(getGroupRows), [catalogs]);
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const [store] = useState(createBatchStore);
  const [createSceneTask] = useState(() => createSceneTaskFactory(effect));
  const columns = useMemo(() => [defineResultColumn<TargetRow>(store)], [store]);
  return (
    <BatchDialog
      title={`Copy “${effect.name}” to groups`}
      subtitle={`It becomes one of each group’s ${MAX_SCENES_PER_GROUP} scenes, one tap away in the app.`}
      store={store}
      targetCount={selectedIds.size}
      targetNoun="group"
      createTasks={() => rows.filter(({ id }) => selectedIds.has(id)).map(createSceneTask)}
      onClose={onClose}
    >
      <ErrorBanner error={error} />
      <TargetTable
        rows={rows}
        extraColumns={columns}
        isLoading={isPending}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
    </BatchDialog>
  );
}
