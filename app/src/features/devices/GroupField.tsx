import type { Group } from '@eavelight/api';
import { filterByName } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Chip, ChipRow, TextField } from '../../components';
import { findChosenGroup, type GroupChoice } from './groupChoice';

const MAX_CHIP_COUNT = 12;
const SUGGESTION_KEYS = ['roofline', 'porch', 'path', 'patio', 'garden'] as const;

export interface GroupFieldProps {
  groups: readonly Group[];
  name: string;
  existingGroup: Group | undefined;
  error: string | undefined;
  onChange: (choice: GroupChoice) => void;
}

/** One field that both searches the existing groups and names a new one. */
export function GroupField({
  groups,
  name,
  existingGroup,
  error,
  onChange,
}: GroupFieldProps): ReactElement {
  const { t } = useTranslation('devices', { keyPrefix: 'groupField' });
  const suggestions =
    groups.length < SUGGESTION_KEYS.length
      ? SUGGESTION_KEYS.map((key) => ({ name: t(`suggestions.${key}`) })).filter(
          (suggestion) => !findChosenGroup(groups, suggestion),
        )
      : [];
  const choices: GroupChoice[] = [
    ...groups.map((group) => ({ name: group.name, groupId: group.id })),
    ...suggestions,
  ];
  const selectedChoice = choices.find((choice) =>
    existingGroup ? choice.groupId === existingGroup.id : choice.name === name,
  );
  const showsAllChoices = selectedChoice && choices.length <= MAX_CHIP_COUNT;
  const visibleChoices = showsAllChoices
    ? choices
    : filterByName(choices, name).slice(0, MAX_CHIP_COUNT);

  function getHint(): string | undefined {
    if (!existingGroup) return name.trim() === '' ? undefined : t('newHint');
    const count = existingGroup.deviceIds.length;
    return count === 0 ? t('emptyHint') : t('existingHint', { count });
  }

  return (
    <View className="gap-1.5">
      <TextField
        label={t('label')}
        placeholder={t('placeholder')}
        hint={getHint()}
        error={error}
        value={name}
        onChangeText={(text) => onChange({ name: text })}
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {visibleChoices.length > 0 && (
        <ChipRow inset={12}>
          {visibleChoices.map((choice) => (
            <Chip
              key={choice.groupId ?? choice.name}
              label={choice.name}
              accessibilityLabel={t('choose', { name: choice.name })}
              icon={choice.groupId ? undefined : 'add'}
              isSelected={choice === selectedChoice}
              onPress={() => {
                Keyboard.dismiss();
                onChange(choice);
              }}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
