import type { ScheduleWrite } from '@eavelight/api';
import { type DraftPreview, getDraftPreview } from '@eavelight/core/text';
import { useEffect, useMemo, useState } from 'react';

import { useScheduleContext } from '../useScheduleContext';

const DEBOUNCE_MS = 150;

/** A preview evaluates a year of schedules, which is too slow for every keystroke or drag event. */
export function useDebouncedPreview(draft: ScheduleWrite): DraftPreview {
  const context = useScheduleContext();
  const [debouncedDraft, setDebouncedDraft] = useState(draft);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedDraft(draft), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  return useMemo(() => getDraftPreview([debouncedDraft], context), [debouncedDraft, context]);
}
