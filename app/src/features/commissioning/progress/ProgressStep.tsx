import type { CommissioningJob } from '@eavelight/controller';
import type { FlashListRef } from '@shopify/flash-list';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  BarHeader,
  CardGap,
  KeepAwake,
  Screen,
  useBackConfirmation,
  useSearch,
  VirtualList,
} from '../../../components';
import { SetupCodeSheet } from '../SetupCodeSheet';
import type { Blocker } from '../useBlocker';
import { BatchActions, type BatchActionsProps } from './BatchActions';
import { BatchProgress, BatchSuccess } from './BatchSummary';
import { JobCard } from './JobCard';
import { isJobActive, isJobDone } from './jobs';

interface ProgressStepProps extends BatchActionsProps {
  title: string;
  /** Replaces `title` once every job is done. */
  finishedTitle: string;
  blocker: Blocker | null;
  /** A row of the card that appears once every job is done. */
  nextStep?: ReactNode;
  /** Shown below the jobs once every job is done. */
  finishedNotice?: ReactElement;
}

export function ProgressStep({
  title,
  finishedTitle,
  blocker,
  nextStep,
  finishedNotice,
  ...actionProps
}: ProgressStepProps): ReactElement {
  const { t } = useTranslation('commissioning', { keyPrefix: 'progress' });
  const { jobs, isRunning, blink, retry } = actionProps.commissioning;
  const listRef = useRef<FlashListRef<CommissioningJob>>(null);
  const hasUserScrolledRef = useRef(false);
  const [codeJob, setCodeJob] = useState<CommissioningJob | null>(null);
  const { matches, isSearching, searchField, noMatchesMessage } = useSearch(jobs, t('search'));
  const isComplete = jobs.every(isJobDone);

  // The list follows the active job, and ends on the first job that needs the user.
  const focusedIndex = matches.findIndex(isRunning ? isJobActive : (job) => !isJobDone(job));
  useEffect(() => {
    if (isComplete || isSearching) listRef.current?.scrollToTop();
    else if (focusedIndex >= 0 && !(isRunning && hasUserScrolledRef.current)) {
      void listRef.current?.scrollToIndex({ index: Math.max(0, focusedIndex - 1), animated: true });
    }
  }, [focusedIndex, isComplete, isRunning, isSearching]);

  useEffect(() => {
    if (isRunning) return;
    void notificationAsync(
      isComplete ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
    );
  }, [isComplete, isRunning]);

  useBackConfirmation(isRunning, {
    title: t('leaveTitle'),
    message: t('leaveMessage'),
    confirmLabel: t('leaveConfirm'),
    cancelLabel: t('leaveCancel'),
  });

  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={isComplete ? finishedTitle : title} />}
      footer={<BatchActions {...actionProps} />}
    >
      {isRunning && <KeepAwake />}
      {!isComplete && (
        <View className="gap-3 px-4 pb-3">
          {blocker && (
            <Banner icon={blocker.icon} message={blocker.title} action={blocker.action} />
          )}
          {!isSearching && <BatchProgress jobs={jobs} isRunning={isRunning} />}
          {searchField}
        </View>
      )}
      <VirtualList
        ref={listRef}
        data={matches}
        keyExtractor={({ uuid }) => uuid}
        renderItem={({ item }) => (
          <JobCard job={item} onBlink={blink} onRetry={retry} onEnterCode={setCodeJob} />
        )}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          isComplete ? (
            <>
              {!isSearching && <BatchSuccess deviceCount={jobs.length}>{nextStep}</BatchSuccess>}
              {searchField && <View className="pb-3">{searchField}</View>}
            </>
          ) : null
        }
        ListEmptyComponent={noMatchesMessage}
        ListFooterComponent={isComplete ? finishedNotice : null}
        ListFooterComponentStyle={{ paddingTop: 12 }}
        onScrollBeginDrag={() => {
          hasUserScrolledRef.current = true;
        }}
      />
      {codeJob && (
        <SetupCodeSheet
          device={codeJob}
          onBlink={blink}
          onSubmit={(setupCode) => retry(codeJob.uuid, setupCode)}
          onHidden={() => setCodeJob(null)}
        />
      )}
    </Screen>
  );
}
