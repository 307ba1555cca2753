import { getGroupScenes, sortByName } from '@eavelight/core';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, TargetPicker, Text } from '../../components';
import { useApi, useRecords } from '../../sync';
import { getHookReference } from './getHookReference';
import { HookTest } from './HookTest';

export function IftttRequestForm({ token }: { token: string | null }): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'request' });
  const api = useApi();
  const groupTable = useRecords((records) => records.groups);
  const groups = useMemo(() => sortByName(Object.values(groupTable)), [groupTable]);
  const [groupId, setGroupId] = useState<string | null>(null);
  /** `on`, `off` or a scene ID. */
  const [selection, setSelection] = useState('on');
  const group = groups.find(({ id }) => id === groupId) ?? groups[0];
  const scenes = useRecords((records) => (group ? getGroupScenes(records.scenes, group.id) : []));
  if (!group) return <Text color="muted">{t('noGroups')}</Text>;

  const scene = scenes.find(({ id }) => id === selection);
  const action = selection === 'off' ? 'off' : 'on';
  const body = {
    group: getHookReference(group, groups),
    ...(scene ? { scene: getHookReference(scene, scenes) } : { action }),
  };
  return (
    <>
      <TargetPicker
        fieldLabel={t('group')}
        groups={groups}
        groupId={group.id}
        hasAllLightsOption={false}
        onChange={setGroupId}
      />
      <PickerField
        label={t('action')}
        hint={t('namesHint')}
        options={[
          { value: 'on', label: t('on') },
          { value: 'off', label: t('off') },
          ...scenes.map(({ id, name }) => ({ value: id, label: t('scene', { name }) })),
        ]}
        value={scene?.id ?? action}
        onChange={setSelection}
      />
      <HookTest
        body={body}
        token={token}
        callHook={(...request) => api.callIftttHook(...request)}
      />
    </>
  );
}
