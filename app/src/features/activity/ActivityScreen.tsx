import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  BarHeader,
  Button,
  EmptyState,
  LIST_CONTENT_STYLE,
  LoadingState,
  QueryFallback,
  Screen,
  StaleDataBanner,
  usePullToRefresh,
  useSearch,
  VirtualList,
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
  const { matches, isSearching, searchField, noMatchesMessage } = useSearch(
    entries ?? [],
    t('search'),
  );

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
    if (query.isFetchNextPageError) {
      return (
        <Banner
          message={getErrorMessage(query.error)}
          action={{ label: t('common:tryAgain'), onPress: fetchNextPage }}
        />
      );
    }
    if (!isSearching || !query.hasNextPage) return null;
    return <Button variant="link" label={t('searchOlder')} onPress={fetchNextPage} />;
  }

  const rows = matches.map((entry, index) => ({
    entry,
    isFirstOfDay: !isSameDay(entry.occurredAt, matches[index - 1]?.occurredAt ?? 0),
  }));
  return (
    <Screen isScrollable={false} header={header}>
      {query.isRefetchError && (
        <View className="px-4">
          <StaleDataBanner query={query} />
        </View>
      )}
      {searchField && <View className="px-4 pb-2">{searchField}</View>}
      <VirtualList
        {...refreshProps}
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <ActivityRow {...item} />}
        ListEmptyComponent={noMatchesMessage}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={LIST_CONTENT_STYLE}
        // A query without matches would otherwise download the whole history.
        onEndReached={isSearching ? undefined : fetchNextPage}
      />
    </Screen>
  );
}
