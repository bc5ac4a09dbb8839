import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/error-boundary';
import { FAB_CLEARANCE, GUTTER, MAX_FORM_WIDTH } from '../dimensions';
import { useTheme } from '../theme-context';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** Docked at the bottom, above the keyboard when that is open. */
  footer?: ReactNode;
  fab?: ReactNode;
  isScrollable?: boolean;
  isPadded?: boolean;
  /** Lifts the 720 dp limit, for layouts with several panes. */
  isFullWidth?: boolean;
  /** A tab's root screen: it has no back button, and the tab bar holds the bottom inset. */
  isTab?: boolean;
}

/** Room between a focused input and the footer, for the field's error line. */
const FOCUSED_FIELD_MARGIN = 56;

const styles = StyleSheet.create({
  fabLayer: { position: 'absolute', top: 0, height: '100%', pointerEvents: 'box-none' },
});

export function Screen({
  title,
  footer,
  fab,
  isScrollable = true,
  isPadded = true,
  isFullWidth = false,
  isTab = false,
  hasBackButton = !isTab,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const dockedHeight = footer ? footerHeight : 0;
  const columnStyle = [tw`w-full self-center`, !isFullWidth && { maxWidth: MAX_FORM_WIDTH }];
  const content = <ErrorBoundary>{children}</ErrorBoundary>;

  return (
    <View
      style={[
        tw`flex-1 bg-background`,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {title !== undefined && (
        <View style={columnStyle}>
          <ScreenHeader {...headerProps} title={title} hasBackButton={hasBackButton} />
        </View>
      )}
      <View style={tw`flex-1`}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            // Lets a hardware keyboard scroll a screen that holds no control.
            tabIndex={0}
            bottomOffset={dockedHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow`}
          >
            <View
              style={[
                columnStyle,
                tw.style('grow gap-4', isPadded && 'px-4 pt-2'),
                { paddingBottom: fab ? FAB_CLEARANCE : GUTTER },
              ]}
            >
              {content}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            automaticOffset
            keyboardVerticalOffset={dockedHeight}
            style={tw`flex-1`}
          >
            <View style={[columnStyle, tw.style('flex-1', isPadded && 'px-4')]}>{content}</View>
          </KeyboardAvoidingView>
        )}
        {fab ? <View style={[columnStyle, styles.fabLayer]}>{fab}</View> : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={tw`border-t border-border bg-background`}
          >
            <View style={[columnStyle, tw`gap-2 px-4 py-3`]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
