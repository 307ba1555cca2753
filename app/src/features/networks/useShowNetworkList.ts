import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

/** The returned function also works after the open network's navigator has unmounted. */
export function useShowNetworkList(): () => void {
  const rootNavigation = useContext(NavigationContainerRefContext);
  return () => rootNavigation?.navigate('Networks', undefined, { pop: true });
}
