import { Platform, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The strip of backdrop that stays visible above the tallest sheet. */
const TOP_MARGIN = 24;
const ESTIMATED_KEYBOARD_RATIO = 0.45;

/** The native sheet rises above the keyboard but does not shrink its content, which would be clipped. */
export function useSheetMaxHeight(hasFocusedInput: boolean): number {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const reportedHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  // On Android the sheet has its own window, and keyboard-controller observes only the activity and Modal.
  const estimatedHeight =
    Platform.OS === 'android' && hasFocusedInput ? windowHeight * ESTIMATED_KEYBOARD_RATIO : 0;
  return windowHeight - insets.top - Math.max(insets.bottom, reportedHeight || estimatedHeight) - TOP_MARGIN;
}
