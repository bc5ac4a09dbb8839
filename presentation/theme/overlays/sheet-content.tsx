import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner } from '../components/banner';
import { IconButton } from '../components/icon-button';
import { Text } from '../components/text';
import { MAX_SHEET_WIDTH } from '../dimensions';
import { useTheme } from '../theme-context';
import { ConfirmPrompt } from './confirm-prompt';
import { useOverlayStore } from './overlay-store';
import { SheetPortalOutlet } from './sheet-portal';
import { useSheetMaxHeight } from './use-sheet-max-height';

export interface SheetContentProps extends PropsWithChildren {
  sheetId: string;
  title: string;
  subtitle?: string;
  /** Stays below the title while the children scroll. */
  header?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
  isPadded?: boolean;
  onRequestClose: () => void;
}

export function SheetContent({
  sheetId,
  title,
  subtitle,
  header,
  footer,
  isScrollable = true,
  isPadded = true,
  onRequestClose,
  children,
}: SheetContentProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const [hasFocusedInput, setHasFocusedInput] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const maxHeight = useSheetMaxHeight(hasFocusedInput);
  const confirmRequest = useOverlayStore((state) =>
    state.confirmRequest?.sheetId === sheetId ? state.confirmRequest : null,
  );
  const failureMessage = useOverlayStore((state) =>
    state.failure?.sheetId === sheetId ? state.failure.message : null,
  );
  const bodyStyle = tw.style('pb-4 pt-2', isPadded && 'gap-4 px-4');

  return (
    <View
      onFocus={() => setHasFocusedInput(true)}
      onBlur={() => setHasFocusedInput(false)}
      style={[tw`w-full self-center`, { maxHeight, maxWidth: MAX_SHEET_WIDTH }]}
    >
      <View style={tw`mt-2 h-1 w-9 self-center rounded-full bg-border`} />
      {/* iOS cannot present the root's dialog over a sheet, so the question takes the content's position. */}
      {confirmRequest && <ConfirmPrompt options={confirmRequest} />}
      <View style={tw.style('shrink', confirmRequest !== null && 'hidden')}>
        <View style={tw`flex-row items-center gap-2 pl-4 pr-1`}>
          <View style={tw`flex-1 py-2`}>
            <Text role="heading" aria-level={2} variant="subtitle" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="x" color="muted" label={t('actions.close')} onPress={onRequestClose} />
        </View>
        {header ? <View style={tw`px-4 pb-2`}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            nestedScrollEnabled
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            style={tw.style('shrink grow-0 border-t', isScrolled ? 'border-border' : 'border-transparent')}
            contentContainerStyle={bodyStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[tw`shrink`, bodyStyle]}>{children}</View>
        )}
        {failureMessage ? <Banner tone="error" message={failureMessage} style={tw`mx-4 mb-3`} /> : null}
        {footer ? <View style={tw`gap-2 border-t border-border px-4 py-3`}>{footer}</View> : null}
      </View>
      <SheetPortalOutlet sheetId={sheetId} />
    </View>
  );
}
