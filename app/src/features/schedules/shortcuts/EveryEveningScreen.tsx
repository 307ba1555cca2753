import { buildEveryEveningSchedule, resolveAction } from '@eavelight/core';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, House, ListRow } from '../../../components';
import { GroupsField } from '../drafts/GroupsField';
import { useScheduleContext } from '../useScheduleContext';
import { ShortcutScreen } from './ShortcutScreen';
import { useShortcutOptions } from './useShortcutOptions';

export function EveryEveningScreen(): ReactElement {
  const { t } = useTranslation('schedules');
  const { records } = useScheduleContext();
  const { options, setGroupIds } = useShortcutOptions(records);
  const name = t('add.everyEvening');
  const draft = useMemo(
    () => buildEveryEveningSchedule(records, name, options),
    [records, name, options],
  );
  const drafts = useMemo(() => [draft], [draft]);
  return (
    <ShortcutScreen title={name} saveLabel={t('editor.save')} drafts={drafts}>
      <Card isPadded={false}>
        <House state={resolveAction(records, draft.action).state} />
        <View className="gap-3 p-3">
          <ListRow
            title={t('add.everyEveningDetail')}
            subtitle={t('shortcuts.everyEveningMessage')}
          />
          <GroupsField groupIds={options.groupIds} onChange={setGroupIds} />
        </View>
      </Card>
    </ShortcutScreen>
  );
}
