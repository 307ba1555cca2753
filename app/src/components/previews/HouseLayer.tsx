import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { SCENE_HEIGHT, SCENE_WIDTH } from './houseGeometry';

/** A drawing in scene coordinates that covers its parent. */
export function HouseLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {children}
    </Svg>
  );
}
