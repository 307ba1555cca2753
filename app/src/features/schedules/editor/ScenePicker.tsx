import { getGroupScenes } from '@eavelight/core';
import { compact, uniq } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TargetPicker, Text, TileGrid } from '../../../components';
import { useRecords } from '../../../sync';
import { SceneTile } from '../../scenes/SceneTile';

interface ScenePickerProps {
  groupIds: readonly string[];
  sceneId: string | null;
  onChange: (sceneId: string) => void;
}

/** Offers the scenes of `groupIds` and of the selected scene's group, one group at a time. */
export function ScenePicker({ groupIds, sceneId, onChange }: ScenePickerProps): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'editor' });
  const records = useRecords(({ groups, scenes }) => ({ groups, scenes }));
  const sceneGroupId = sceneId === null ? undefined : records.scenes[sceneId]?.groupId;
  const groups = uniq(compact([...groupIds, sceneGroupId])).flatMap(
    (id) => records.groups[id] ?? [],
  );
  const [groupId, setGroupId] = useState(sceneGroupId ?? groups[0]?.id ?? null);
  const scenes = groupId === null ? [] : getGroupScenes(records.scenes, groupId);
  return (
    <>
      {groups.length > 1 && (
        <View className="flex-row items-center justify-between">
          <Text color="muted">{t('scenesOf')}</Text>
          <View>
            <TargetPicker
              groups={groups}
              groupId={groupId}
              hasAllLightsOption={false}
              onChange={setGroupId}
            />
          </View>
        </View>
      )}
      {scenes.length === 0 ? (
        <Text color="muted" className="py-4 text-center">
          {t('noScenes')}
        </Text>
      ) : (
        <TileGrid>
          {scenes.map((scene) => (
            <SceneTile
              key={scene.id}
              scene={scene}
              isActive={scene.id === sceneId}
              onPress={() => onChange(scene.id)}
            />
          ))}
        </TileGrid>
      )}
    </>
  );
}
