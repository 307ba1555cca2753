import type { DraftPreview } from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Sheet, Text, useSheet } from '../../../components';
import { DraftNotices } from './DraftNotices';

/** Sits above the save button, so that notices below the fold are seen before saving. */
export function DraftSummary({ preview }: { preview: DraftPreview }): ReactElement {
  const { t } = useTranslation('schedules');
  const { sheetProps, openSheet } = useSheet();
  const firstRun = (
    <Text aria-live="polite" variant="secondary" color="muted" className="text-center">
      {preview.firstRun}
    </Text>
  );
  return (
    <View className="-mx-4 -mt-3 border-t border-divider px-4 pt-2.5">
      {preview.summary === '' ? (
        firstRun
      ) : (
        <Pressable
          role="button"
          onPress={openSheet}
          className="-my-1 min-h-11 justify-center gap-0.5 active:opacity-60"
        >
          {firstRun}
          <View className="flex-row items-center justify-center gap-0.5">
            <Text
              variant="secondary"
              weight="semibold"
              color="warning"
              className="shrink text-center"
            >
              {preview.summary}
            </Text>
            <Icon name="chevron-forward" size={14} color="warning" />
          </View>
        </Pressable>
      )}
      <Sheet {...sheetProps} title={t('notices.title')}>
        <DraftNotices notices={preview.notices} />
      </Sheet>
    </View>
  );
}
