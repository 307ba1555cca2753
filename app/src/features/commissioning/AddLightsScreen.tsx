import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../components';
import { useCommissioning } from '../../control';
import type { ScreenProps } from '../../navigation/paramLists';
import { type GroupChoice, useAssignableGroups } from '../devices/groupChoice';
import { useGroupForm } from '../devices/useGroupForm';
import { useCreateGroup } from '../groups/useCreateGroup';
import { FirstScheduleRow } from '../schedules/FirstScheduleRow';
import { BlockerScreen } from './BlockerScreen';
import type { DeviceDraft, DeviceInput, DeviceInputs } from './naming/deviceDrafts';
import { NamingStep } from './naming/NamingStep';
import { isJobDone } from './progress/jobs';
import { ProgressStep } from './progress/ProgressStep';
import { ScanStep } from './scan/ScanStep';
import { useCandidates } from './scan/useCandidates';
import { useBatchOrder } from './useBatchOrder';
import { type Blocker, useBlocker } from './useBlocker';

/** The only group, the group that opened the screen, or a suggestion for the first group. */
function useInitialGroupChoice(groupId: string | undefined): GroupChoice {
  const { t } = useTranslation('devices');
  const groups = useAssignableGroups();
  const group = groups.length === 1 ? groups[0] : groups.find(({ id }) => id === groupId);
  if (group) return { name: group.name, groupId: group.id };
  return { name: groups.length === 0 ? t('groupField.suggestions.roofline') : '' };
}

interface BatchFormProps {
  initialGroupId: string | undefined;
  commissioning: ReturnType<typeof useCommissioning>;
  blocker: Blocker | null;
}

/** The two steps that define a batch. A blocker hides them without losing their state. */
function BatchForm({ initialGroupId, commissioning, blocker }: BatchFormProps): ReactElement {
  const { t } = useTranslation('commissioning');
  const createGroup = useCreateGroup();
  const selection = useCandidates(commissioning.discovered);
  const groupForm = useGroupForm(useInitialGroupChoice(initialGroupId));
  const [inputsByUuid, setInputsByUuid] = useState<DeviceInputs>({});
  const [isNaming, setIsNaming] = useState(false);
  const count = selection.selected.length;
  useDiscardGuard(Object.keys(inputsByUuid).length > 0 && (!isNaming || blocker !== null));

  function saveInput(uuid: string, input: DeviceInput): void {
    setInputsByUuid((inputs) => ({ ...inputs, [uuid]: { ...inputs[uuid], ...input } }));
  }

  async function startBatch(drafts: readonly DeviceDraft[]): Promise<void> {
    const groupId =
      groupForm.existingGroup?.id ?? (await createGroup({ name: groupForm.groupName }));
    commissioning.start(
      drafts.map(({ uuid, name, setupCode }) => ({ uuid, name, setupCode, groupIds: [groupId] })),
    );
  }

  if (blocker) return <BlockerScreen title={t('title')} blocker={blocker} />;
  if (isNaming) {
    return (
      <NamingStep
        candidates={selection.selected}
        groupForm={groupForm}
        inputsByUuid={inputsByUuid}
        onInput={saveInput}
        onBlink={commissioning.blink}
        onBack={() => setIsNaming(false)}
        onSubmit={startBatch}
      />
    );
  }
  return (
    <ScanStep
      isMultiple
      title={t('title')}
      scanMessage={t('scan.message')}
      hint={t('scan.orderHint')}
      submitLabel={count === 0 ? t('scan.next') : t('scan.nextWithCount', { count })}
      selection={selection}
      onBlink={commissioning.blink}
      onSubmit={() => setIsNaming(true)}
    />
  );
}

export function AddLightsScreen({ route, navigation }: ScreenProps<'AddLights'>): ReactElement {
  const initialGroupId = route.params?.groupId;
  const { t } = useTranslation('commissioning');
  const commissioning = useCommissioning();
  const blocker = useBlocker();
  const { jobs } = commissioning;
  const group = useAssignableGroups().find(({ id }) => jobs[0]?.groupIds.includes(id));
  useBatchOrder(commissioning, group);

  function leaveScreen(): void {
    if (group && group.id !== initialGroupId && jobs.some(isJobDone))
      navigation.replace('GroupDetail', { groupId: group.id });
    else navigation.goBack();
  }

  if (jobs.length === 0)
    return (
      <BatchForm initialGroupId={initialGroupId} commissioning={commissioning} blocker={blocker} />
    );
  return (
    <ProgressStep
      title={group ? t('progress.title', { name: group.name }) : t('title')}
      finishedTitle={group ? t('progress.finishedTitle', { name: group.name }) : t('title')}
      commissioning={commissioning}
      blocker={blocker}
      nextStep={<FirstScheduleRow />}
      onDone={leaveScreen}
      onAddMore={commissioning.clear}
    />
  );
}
