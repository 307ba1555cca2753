import type { ScheduleWrite } from '@eavelight/api';
import { type DraftPreview, getDraftPreview, prepareDraftPreview } from '@eavelight/core/text';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScheduleContext } from '../useScheduleContext';

const DEBOUNCE_MS = 150;

/**
 * A preview evaluates a year of schedules for every group, which is too slow for a render. The
 * previous preview stays until the one for `drafts`, which must be memoized, is ready.
 */
export function useDraftPreview(drafts: readonly ScheduleWrite[]): DraftPreview {
  const { t } = useTranslation('schedules');
  const context = useScheduleContext();
  const [preview, setPreview] = useState<DraftPreview | null>(null);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    async function updatePreview(): Promise<void> {
      await prepareDraftPreview(drafts, context, signal);
      if (!signal.aborted) setPreview(getDraftPreview(drafts, context));
    }
    const timer = setTimeout(() => void updatePreview().catch(console.error), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [drafts, context]);

  return preview ?? { firstRun: t('firstRun.checking'), summary: '', notices: [] };
}
