import type { ScheduleWrite } from '@eavelight/api';
import { resolveAction } from '@eavelight/core';
import { describeAction, suggestScheduleName } from '@eavelight/core/text';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonField, Card, LedRow, Sheet, TextField, useSheet } from '../../../components';
import { useRecords } from '../../../sync';
import { GroupsField } from '../drafts/GroupsField';
import { ActionControls } from './ActionControls';
import { useScheduleField } from './useScheduleField';

/** The prompt and the error for a scene or an effect that is not selected yet, or null. */
function useMissingSelection(): { prompt: string; error: string | undefined } | null {
  const { t } = useTranslation('schedules', { keyPrefix: 'editor' });
  const actionKind = useScheduleField('actionKind').value;
  const sceneId = useScheduleField('sceneId');
  const effectId = useScheduleField('effectId');
  if (actionKind === 'scene' && !sceneId.value)
    return { prompt: t('chooseScene'), error: sceneId.error };
  if (actionKind === 'effect' && !effectId.value)
    return { prompt: t('chooseEffect'), error: effectId.error };
  return null;
}

/** The schedule's name, groups and action. */
export function BasicsCard({ draft }: { draft: ScheduleWrite }): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const isFocused = useIsFocused();
  const records = useRecords(({ scenes, effects }) => ({ scenes, effects }));
  const name = useScheduleField('name');
  const groupIds = useScheduleField('groupIds');
  const missingSelection = useMissingSelection();
  const action = resolveAction(records, draft.action);
  const preview = {
    effect: action.effect,
    state: missingSelection ? { ...action.state, on: false } : action.state,
  };
  return (
    <Card>
      <LedRow {...preview} isAnimated={!sheetProps.isOpen} />
      <TextField
        label={t('common:name')}
        placeholder={suggestScheduleName(records, draft)}
        autoCapitalize="sentences"
        enterKeyHint="done"
        value={name.value}
        error={name.error}
        onChangeText={name.onChange}
      />
      <View className="flex-row flex-wrap gap-3">
        <View className="min-w-[156px] flex-1">
          <GroupsField groupIds={groupIds.value} onChange={groupIds.onChange} />
        </View>
        <View className="min-w-[156px] flex-1">
          <ButtonField
            label={t('editor.show')}
            value={missingSelection?.prompt ?? describeAction(action)}
            error={missingSelection?.error}
            onPress={openSheet}
          />
          <Sheet
            {...sheetProps}
            // An effect's menu can open the effect editor, which the sheet would cover.
            isOpen={sheetProps.isOpen && isFocused}
            title={t('editor.showTitle')}
            isDraggable={false}
            footer={<Button label={t('common:done')} onPress={closeSheet} />}
          >
            <LedRow {...preview} />
            {/* The minimum height keeps the segments in one position for every action. */}
            <View className="min-h-[392px] gap-3">
              <ActionControls groupIds={groupIds.value} />
            </View>
          </Sheet>
        </View>
      </View>
    </Card>
  );
}
