import type { ReactElement } from 'react';

import { BottomFade, Screen } from '../../components';
import { useRecords } from '../../sync';
import { AddButton } from './AddButton';
import { NoLights } from './EmptyStates';
import { GroupList } from './GroupList';
import { HomeHeader } from './HomeHeader';
import { NetworkPill } from './NetworkPill';

export function HomeScreen(): ReactElement {
  const isEmpty = useRecords(
    ({ network, groups }) => network.deviceCount === 0 && Object.keys(groups).length === 0,
  );
  return (
    <Screen
      isScrollable={isEmpty}
      header={<HomeHeader />}
      floating={
        <>
          <BottomFade />
          <NetworkPill />
          <AddButton />
        </>
      }
    >
      {isEmpty ? <NoLights /> : <GroupList />}
    </Screen>
  );
}
