import type { Effect, Group } from '@eavelight/api';
import {
  createEffectChange,
  findEffect,
  getGroupCapabilities,
  getGroupDevices,
  sortByName,
} from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import { maxBy, sumBy } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FloatingAddButton,
  LIST_CONTENT_STYLE,
  Screen,
  TargetPicker,
  TitleHeader,
} from '../../components';
import { useLightCommands, useLightState } from '../../control';
import { useRecords } from '../../sync';
import { EffectList } from './EffectList';
import { getGroupTarget } from './getGroupTarget';
import { MotionNotice } from './MotionNotice';
import { NowPlayingBar } from './NowPlayingBar';
import { RandomizeCard } from './RandomizeCard';
import { useEffectOptions } from './useEffectOptions';

/** Past this scroll offset the bulbs of the Randomize card are out of view. */
const RANDOMIZE_HIDDEN_OFFSET = 120;

/** The groups and zones that have lights, and the group with the most color bulbs. */
function useLightGroups(): { groups: readonly Group[]; defaultGroupId: string | null } {
  const records = useRecords(({ devices, groups }) => ({ devices, groups }));
  return useMemo(() => {
    const groups = sortByName(Object.values(records.groups)).filter(
      ({ id }) => getGroupCapabilities(getGroupDevices(records, id)).dim,
    );
    const defaultGroup = maxBy(
      groups.filter(({ kind }) => kind === 'group'),
      ({ id }) =>
        sumBy(
          getGroupDevices(records, id),
          (device) => device.pixelCount ?? Number(device.capabilities.includes('rgb')),
        ),
    );
    return { groups, defaultGroupId: defaultGroup?.id ?? null };
  }, [records]);
}

export function EffectsScreen(): ReactElement {
  const { t } = useTranslation('effects');
  const navigation = useNavigation();
  const commands = useLightCommands();
  const { groups, defaultGroupId } = useLightGroups();
  const [selectedGroupId, setSelectedGroupId] = useState<string | null>();
  const [isRandomizeVisible, setIsRandomizeVisible] = useState(true);
  const groupId =
    selectedGroupId === null
      ? null
      : (groups.find(({ id }) => id === selectedGroupId)?.id ?? defaultGroupId);
  const target = getGroupTarget(groupId);
  const state = useLightState(target);
  const hasDevices = useRecords(({ network }) => network.deviceCount > 0);
  const activeEffect = useRecords(({ effects }) =>
    state.on ? findEffect(state.effectId, effects) : null,
  );
  const showEffectOptions = useEffectOptions(groupId);

  function playEffect(effect: Effect): void {
    void commands.setState(target, createEffectChange(effect.id, effect));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TitleHeader title={t('title')}>
          {groups.length > 0 && (
            <TargetPicker groups={groups} groupId={groupId} onChange={setSelectedGroupId} />
          )}
        </TitleHeader>
      }
      floating={
        <>
          {activeEffect && (
            <NowPlayingBar
              state={state}
              effect={activeEffect}
              onPress={() => showEffectOptions(activeEffect)}
            />
          )}
          <FloatingAddButton
            label={t('create')}
            onPress={() => navigation.navigate('EffectEditor', { groupId })}
          />
        </>
      }
    >
      <EffectList
        header={
          <>
            <RandomizeCard groupId={groupId} isVisible={isRandomizeVisible} />
            <MotionNotice groupId={groupId} />
          </>
        }
        selectedEffectId={activeEffect?.id ?? null}
        onSelect={hasDevices ? playEffect : showEffectOptions}
        onShowOptions={showEffectOptions}
        contentContainerStyle={LIST_CONTENT_STYLE}
        onScroll={({ nativeEvent }) =>
          setIsRandomizeVisible(nativeEvent.contentOffset.y < RANDOMIZE_HIDDEN_OFFSET)
        }
      />
    </Screen>
  );
}
