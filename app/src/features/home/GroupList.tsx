import type { Group } from '@eavelight/api';
import { LARGE_NETWORK_DEVICE_COUNT, sortByName } from '@eavelight/core';
import type { ViewToken } from '@shopify/flash-list';
import { partition, sortBy } from 'es-toolkit';
import { openURL } from 'expo-linking';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Card,
  CardGap,
  LIST_CONTENT_STYLE,
  runWithErrorToast,
  SEARCH_THRESHOLD,
  useSearch,
  VirtualList,
} from '../../components';
import { useServices } from '../../services';
import { useRecords } from '../../sync';
import { DeviceAttentionBanner } from '../devices/DeviceAttentionBanner';
import { GroupCard } from '../groups/GroupCard';
import { HomeScheduleRow } from '../schedules/HomeScheduleRow';
import { ConnectionBanner } from './ConnectionBanner';
import { NoGroups, NoLights } from './EmptyStates';
import { LiveHouseCard } from './LiveHouseCard';

/** Past this scroll offset the house is out of view, even below two banners. */
const HOUSE_HIDDEN_OFFSET = 340;

/** A short list keeps the order of creation. A long one has zones, then groups, each by name. */
function useSortedGroups(): readonly Group[] {
  const groupTable = useRecords((records) => records.groups);
  return useMemo(() => {
    const groups = sortByName(Object.values(groupTable));
    return groups.length > SEARCH_THRESHOLD
      ? partition(groups, ({ kind }) => kind === 'zone').flat()
      : sortBy(groups, [({ createdAt }) => Date.parse(createdAt)]);
  }, [groupTable]);
}

function ListHeader({ isHouseVisible }: { isHouseVisible: boolean }): ReactElement {
  const { t } = useTranslation('home');
  const { consoleUrl } = useServices();
  const deviceCount = useRecords((records) => records.network.deviceCount);
  const isLarge = deviceCount > LARGE_NETWORK_DEVICE_COUNT;
  if (deviceCount === 0) return <NoLights />;
  return (
    <View className="gap-3 pb-3">
      <ConnectionBanner />
      <DeviceAttentionBanner />
      {isLarge && (
        <Banner
          tone="info"
          icon="desktop-outline"
          message={t('largeNetwork', { count: LARGE_NETWORK_DEVICE_COUNT })}
          action={{
            label: t('openConsole'),
            onPress: () => runWithErrorToast(() => openURL(consoleUrl)),
          }}
        />
      )}
      {isLarge ? (
        <Card isPadded={false}>
          <HomeScheduleRow />
        </Card>
      ) : (
        <LiveHouseCard isVisible={isHouseVisible} />
      )}
    </View>
  );
}

export function GroupList(): ReactElement {
  const { t } = useTranslation('home');
  const groups = useSortedGroups();
  const { matches, isSearching, searchField, noMatchesMessage } = useSearch(groups, t('search'));
  const [isHouseVisible, setIsHouseVisible] = useState(true);
  const [visibleGroupIds, setVisibleGroupIds] = useState<readonly string[]>([]);

  const updateVisibleGroups = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Group>[] }) => {
      setVisibleGroupIds(viewableItems.map(({ key }) => key));
    },
    [],
  );

  return (
    <>
      {searchField && <View className="px-4 pb-3">{searchField}</View>}
      <VirtualList
        data={matches}
        keyExtractor={(group) => group.id}
        renderItem={({ item }) => (
          <GroupCard group={item} isVisible={visibleGroupIds.includes(item.id)} />
        )}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={isSearching ? null : <ListHeader isHouseVisible={isHouseVisible} />}
        ListEmptyComponent={noMatchesMessage ?? <NoGroups />}
        contentContainerStyle={LIST_CONTENT_STYLE}
        onViewableItemsChanged={updateVisibleGroups}
        onScroll={({ nativeEvent }) =>
          setIsHouseVisible(nativeEvent.contentOffset.y < HOUSE_HIDDEN_OFFSET)
        }
      />
    </>
  );
}
