import type { ScheduleWrite } from '@eavelight/api';
import { hasCoordinates } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { BarHeader, Button, runWithErrorToast, Screen, useDiscardGuard } from '../../../components';
import { LocationPrompt } from '../../location/LocationPrompt';
import { DraftNotices } from '../drafts/DraftNotices';
import { DraftSummary } from '../drafts/DraftSummary';
import { useDraftPreview } from '../drafts/useDraftPreview';
import { useScheduleContext } from '../useScheduleContext';
import { useScheduleEdits } from '../useScheduleEdits';

interface ShortcutScreenProps {
  title: string;
  saveLabel: string;
  drafts: ScheduleWrite[];
  /** Whether leaving would discard the user's choices. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** Asks for a missing location, previews `drafts` and saves them. */
export function ShortcutScreen({
  title,
  saveLabel,
  drafts,
  hasChanges = false,
  children,
}: ShortcutScreenProps): ReactElement {
  const navigation = useNavigation();
  const context = useScheduleContext();
  const { createSchedules } = useScheduleEdits();
  const [isSaving, setIsSaving] = useState(false);
  const disableGuard = useDiscardGuard(hasChanges);
  const preview = useDraftPreview(drafts);
  const hasLocation = hasCoordinates(context.records.network);
  const canSave = hasLocation && drafts.some(({ groupIds }) => groupIds.length > 0);

  async function saveAndClose(): Promise<void> {
    setIsSaving(true);
    const isSaved = await createSchedules(drafts).finally(() => setIsSaving(false));
    if (!isSaved) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      header={<BarHeader title={title} />}
      footer={
        <>
          <DraftSummary preview={preview} />
          <Button
            label={saveLabel}
            isDisabled={!canSave}
            isLoading={isSaving}
            onPress={() => runWithErrorToast(saveAndClose)}
          />
        </>
      }
    >
      {!hasLocation && <LocationPrompt />}
      {children}
      <DraftNotices notices={preview.notices} />
    </Screen>
  );
}
