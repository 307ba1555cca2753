import type { CommandTarget, Scene } from '@eavelight/api';
import { findActiveScene, getGroupScenes, MAX_SCENES_PER_GROUP } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AddTile,
  Button,
  runWithErrorToast,
  SectionCard,
  showOptionsMenu,
  Text,
  TileGrid,
} from '../../components';
import { useHasMixedLights, useLightCommands } from '../../control';
import { useNetworkSync, useRecords } from '../../sync';
import { moveItem } from '../effects/moveItem';
import { useLightPreview } from '../groups/useLightPreview';
import { createSceneDraft } from './sceneDraft';
import { SceneTile } from './SceneTile';
import { useSaveSceneSheet } from './useSaveSceneSheet';
import { useSceneEdits } from './useSceneEdits';

export function ScenesCard({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation(['scenes', 'common']);
  const commands = useLightCommands();
  const networkSync = useNetworkSync();
  const { overwriteScene, renameScene, deleteScene } = useSceneEdits();
  const { sheet, openSheet } = useSaveSceneSheet();
  const target: CommandTarget = { kind: 'group', id: groupId };
  const preview = useLightPreview(target);
  const scenes = useRecords((records) => getGroupScenes(records.scenes, groupId));
  const isMixed = useHasMixedLights(target);
  const activeScene = isMixed ? null : findActiveScene(scenes, preview.state);
  const isFull = scenes.length >= MAX_SCENES_PER_GROUP;

  function saveCurrentState(): void {
    openSheet(createSceneDraft(groupId, preview));
  }

  function moveScene(sourceIndex: number, targetIndex: number): void {
    const sceneIds = moveItem(scenes, sourceIndex, targetIndex).map(({ id }) => id);
    runWithErrorToast(() => networkSync.submitEdit({ kind: 'reorderScenes', groupId, sceneIds }));
  }

  function showSceneOptions(scene: Scene, index: number): void {
    showOptionsMenu(scene.name, [
      {
        label: t('common:rename'),
        icon: 'pencil',
        onSelect: () => runWithErrorToast(() => renameScene(scene)),
      },
      {
        label: t('replaceWithCurrent'),
        icon: 'sync',
        onSelect: () =>
          runWithErrorToast(() => overwriteScene(scene, createSceneDraft(groupId, preview))),
      },
      index > 0 && {
        label: t('moveEarlier'),
        icon: 'arrow-back',
        onSelect: () => moveScene(index, index - 1),
      },
      index < scenes.length - 1 && {
        label: t('moveLater'),
        icon: 'arrow-forward',
        onSelect: () => moveScene(index, index + 1),
      },
      {
        label: t('common:delete'),
        icon: 'trash',
        isDestructive: true,
        onSelect: () => runWithErrorToast(() => deleteScene(scene)),
      },
    ]);
  }

  return (
    <SectionCard
      icon="albums"
      title={t('title')}
      detail={t('count', { count: scenes.length, maxCount: MAX_SCENES_PER_GROUP })}
    >
      <TileGrid columnCount={MAX_SCENES_PER_GROUP}>
        {scenes.map((scene, index) => (
          <SceneTile
            key={scene.id}
            scene={scene}
            isActive={scene === activeScene}
            onPress={() => void commands.setState(target, scene.state)}
            onLongPress={() => showSceneOptions(scene, index)}
          />
        ))}
        {!isFull && <AddTile label={t('saveAs')} onPress={saveCurrentState} />}
      </TileGrid>
      {isFull && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('saveAs')}
          onPress={saveCurrentState}
        />
      )}
      <Text variant="secondary" color="muted">
        {t(scenes.length > 0 ? 'hint' : 'emptyHint')}
      </Text>
      {sheet}
    </SectionCard>
  );
}
