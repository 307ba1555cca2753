import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  BarHeader,
  EmptyState,
  LIST_CONTENT_STYLE,
  LoadingState,
  QueryFallback,
  Screen,
  StaleDataBanner,
  usePullToRefresh,
} from '../../components';
import { getErrorMessage } from '../../i18n';
import { useNetwork } from '../../sync';
import { ActivityRow } from './ActivityRow';
import { useActivity } from './useActivity';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const query = useActivity();
  const refreshProps = usePullToRefresh(query.refetch);
  const header = <BarHeader title={t('title')} subtitle={useNetwork().name} />;
  const entries = query.data;

  if (!entries?.length) {
    return (
      <Screen header={header}>
        {entries ? (
          <EmptyState icon="time-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <LoadingState />;
    if (!query.isFetchNextPageError) return null;
    return (
      <Banner
        message={getErrorMessage(query.error)}
        action={{ label: t('common:tryAgain'), onPress: fetchNextPage }}
      />
    );
  }

  const rows = entries.map((entry, index) => ({
    entry,
    isFirstOfDay: !isSameDay(entry.occurredAt, entries[index - 1]?.occurredAt ?? 0),
  }));
  return (
    <Screen isScrollable={false} header={header}>
      {query.isRefetchError && (
        <View className="px-4">
          <StaleDataBanner query={query} />
        </View>
      )}
      <FlashList
        {...refreshProps}
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <ActivityRow {...item} />}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={fetchNextPage}
      />
    </Screen>
  );
}
