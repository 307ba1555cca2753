import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { Screen } from '../../components';
import { useRecords } from '../../sync';
import { useTheme } from '../../theme';
import { AddButton } from './AddButton';
import { NoLights } from './EmptyStates';
import { GroupList } from './GroupList';
import { HomeHeader } from './HomeHeader';
import { NetworkPill } from './NetworkPill';

/** Fades the cards that scroll under the floating controls. */
function BottomFade(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[`${colors.background}00`, colors.background]}
      locations={[0, 0.7]}
      style={{
        position: 'absolute',
        top: -16,
        right: 0,
        bottom: 0,
        left: 0,
        pointerEvents: 'none',
      }}
    />
  );
}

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
