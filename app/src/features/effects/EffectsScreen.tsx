import type { Effect } from '@eavelight/api';
import { createEffectChange, findEffect, getGroupTarget } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomFade,
  FloatingAddButton,
  LIST_CONTENT_STYLE,
  Screen,
  TargetPicker,
  TitleHeader,
} from '../../components';
import { useLightCommands, useLightState } from '../../control';
import { useRecords } from '../../sync';
import { useLightGroups } from '../groups/useLightGroups';
import { useMainGroupId } from '../groups/useMainGroupId';
import { EffectList } from './EffectList';
import { MotionNotice } from './MotionNotice';
import { NowPlayingBar } from './NowPlayingBar';
import { RandomizeCard } from './RandomizeCard';
import { useEffectOptions } from './useEffectOptions';

/** Past this scroll offset the bulbs of the Randomize card are out of view. */
const RANDOMIZE_HIDDEN_OFFSET = 120;

export function EffectsScreen(): ReactElement {
  const { t } = useTranslation('effects');
  const navigation = useNavigation();
  const commands = useLightCommands();
  const groups = useLightGroups();
  const defaultGroupId = useMainGroupId();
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
          {activeEffect && <BottomFade />}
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
