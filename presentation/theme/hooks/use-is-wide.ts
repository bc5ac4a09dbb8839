import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_WIDTH } from '../dimensions';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}
