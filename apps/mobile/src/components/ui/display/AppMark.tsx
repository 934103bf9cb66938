import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { APP_MARK } from '../../../theme/appMark';

const MARK_SIZE = 104;

export function AppMark(): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox={APP_MARK.viewBox}>
        {APP_MARK.discs.map((disc) => (
          <Path key={disc.fill} {...disc} />
        ))}
        <Path {...APP_MARK.cross} fill="none" strokeLinecap="round" />
      </Svg>
    </View>
  );
}
