import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BarHeader,
  Button,
  Card,
  CardGap,
  KeepAwake,
  promptForName,
  Screen,
  Text,
  useBackOverride,
  useSearch,
  VirtualList,
} from '../../../components';
import type { CommissioningActions } from '../../../control';
import { useRecords } from '../../../sync';
import { GroupField } from '../../devices/GroupField';
import type { GroupForm } from '../../devices/useGroupForm';
import type { Candidate } from '../scan/useCandidates';
import { SetupCodeSheet } from '../SetupCodeSheet';
import {
  createDeviceDrafts,
  type DeviceDraft,
  type DeviceInput,
  type DeviceInputs,
} from './deviceDrafts';
import { DraftCard } from './DraftCard';

interface NamingStepProps {
  candidates: readonly Candidate[];
  groupForm: GroupForm;
  inputsByUuid: DeviceInputs;
  onInput: (uuid: string, input: DeviceInput) => void;
  onBlink: CommissioningActions['blink'];
  onBack: () => void;
  onSubmit: (drafts: readonly DeviceDraft[]) => Promise<void>;
}

export function NamingStep({
  candidates,
  groupForm,
  inputsByUuid,
  onInput,
  onBlink,
  onBack,
  onSubmit,
}: NamingStepProps): ReactElement {
  const { t } = useTranslation('commissioning');
  const listRef = useRef<FlashListRef<DeviceDraft>>(null);
  const devices = useRecords((records) => records.devices);
  const existingNames = useMemo(() => Object.values(devices).map(({ name }) => name), [devices]);
  const [codeDraft, setCodeDraft] = useState<DeviceDraft | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const drafts = createDeviceDrafts(
    candidates,
    inputsByUuid,
    groupForm.groupName || t('defaultBaseName'),
    existingNames,
  );
  const { matches, isSearching, searchField, noMatchesMessage } = useSearch(
    drafts,
    t('naming.search'),
  );
  // With the keyboard open, the group field would leave no room for the matches.
  const isGroupVisible = !isSearching || isSubmitted;
  useBackOverride(true, onBack);

  async function renameDraft(draft: DeviceDraft): Promise<void> {
    const name = await promptForName({ title: t('naming.renameTitle'), initialName: draft.name });
    if (name !== null && name !== draft.name) onInput(draft.uuid, { name });
  }

  function submitDrafts(): void {
    // Any error appears under the group field, at the top of the list.
    setIsSubmitted(true);
    listRef.current?.scrollToTop({ animated: true });
    groupForm.submitForm(() => onSubmit(drafts));
  }

  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={t('naming.title')} />}
      footer={
        <Button
          label={t('naming.submit', { count: drafts.length })}
          isLoading={groupForm.isSubmitting}
          onPress={submitDrafts}
        />
      }
    >
      <KeepAwake />
      <VirtualList
        ref={listRef}
        data={matches}
        keyExtractor={({ uuid }) => uuid}
        renderItem={({ item }) => (
          <DraftCard
            draft={item}
            onRename={() => void renameDraft(item)}
            onEnterCode={() => setCodeDraft(item)}
            onBlink={onBlink}
          />
        )}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <>
            {isGroupVisible && (
              <Card className="mb-4">
                <GroupField {...groupForm.fieldProps} />
              </Card>
            )}
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2.5">
              <Text role="heading" variant="subheading">
                {t('naming.names')}
              </Text>
              <Text variant="secondary" color="muted">
                {t('naming.namesHint')}
              </Text>
            </View>
            {searchField && <View className="pb-3">{searchField}</View>}
          </>
        }
        ListEmptyComponent={noMatchesMessage}
      />
      {codeDraft && (
        <SetupCodeSheet
          device={codeDraft}
          onBlink={onBlink}
          onSubmit={(setupCode) => onInput(codeDraft.uuid, { setupCode })}
          onHidden={() => setCodeDraft(null)}
        />
      )}
    </Screen>
  );
}
