export { Calendar } from './calendar/calendar';
export { DateRangeSheet } from './calendar/date-range-sheet';
export { DateSheet } from './calendar/date-sheet';
export { TimeSheet } from './calendar/time-sheet';
export { LIGHT_COLORS, type ColorRole, type Tone, TONE_ROLES } from './colors';
export { AmountRow } from './components/amount-row';
export { Banner } from './components/banner';
export { Button } from './components/button';
export { Card } from './components/card';
export { ChangeIndicator } from './components/change-indicator';
export { Chip, ChipRow } from './components/chip';
export { Divider } from './components/divider';
export { EmptyState } from './components/empty-state';
export { ErrorState } from './components/error-state';
export { Fab } from './components/fab';
export { FigureCard } from './components/figure-card';
export { IconButton } from './components/icon-button';
export { getGroupPosition, GroupedRow, type GroupPosition } from './components/grouped-row';
export { Icon } from './components/icon';
export { ListGroup } from './components/list-group';
export { ListRow } from './components/list-row';
export { LoadingState } from './components/loading-state';
export { NumberPad } from './components/number-pad';
export { ProgressBar } from './components/progress-bar';
export { PulsingCount } from './components/pulsing-count';
export { RadioGroup } from './components/radio-group';
export { RankedBar, type RankedBarRow, RankedBars } from './components/ranked-bars';
export { SectionTitle } from './components/section-title';
export { SegmentedControl } from './components/segmented-control';
export { StatusLabel } from './components/status-label';
export { Stepper } from './components/stepper';
export { Switch, SwitchRow } from './components/switch';
export { type TextProps, Text } from './components/text';
export { Touchable } from './components/touchable';
export { VirtualList, type VirtualListRef } from './components/virtual-list';
export { Wordmark } from './components/wordmark';
export { GUTTER, FAB_CLEARANCE } from './dimensions';
export { FieldMessage } from './fields/field-frame';
export {
  FormTextField,
  FormMoneyField,
  FormSelectField,
  FormDateField,
  FormTimeField,
  FormSwitchRow,
  FormSegmentedControl,
} from './fields/form-fields';
export { SearchField } from './fields/search-field';
export { type TextFieldProps, TextField } from './fields/text-field';
export { playLightHaptic, playSuccessHaptic, playErrorHaptic } from './haptics';
export { useCommand } from './hooks/use-command';
export { useDiscardGuard } from './hooks/use-discard-guard';
export { type Disclosure, useDisclosure } from './hooks/use-disclosure';
export { useGoBack } from './hooks/use-go-back';
export { useIsWide } from './hooks/use-is-wide';
export { useSelectedDate } from './hooks/use-selected-date';
export { MissingRecordScreen } from './layout/missing-record-screen';
export { NotFoundScreen } from './layout/not-found-screen';
export { ScreenHeader } from './layout/screen-header';
export { Screen } from './layout/screen';
export { TabBar } from './layout/tab-bar';
export { type SheetAction, ActionSheet } from './overlays/action-sheet';
export { type SheetProps, BottomSheet } from './overlays/bottom-sheet';
export { FormSheet } from './overlays/form-sheet';
export { OptionSheet } from './overlays/option-sheet';
export { runAfterSheetsClose } from './overlays/overlay-store';
export { SheetsHiddenContext } from './overlays/sheets-hidden-context';
export { OptionsButton } from './overlays/options-button';
export { showFailure } from './overlays/show-failure';
export { dismissToast, showToast } from './overlays/toast';
export { useConfirm, useConfirmDiscard } from './overlays/use-confirm';
export { useTheme } from './theme-context';
export { THEME_PREFERENCES, type ThemePreference, useThemePreference } from './theme-preference';
export { ThemeProvider } from './theme-provider';
export { type IconName, type Action, type Option } from './types';
export { type TextVariant, MAX_FONT_SCALE, getTextStyle } from './typography';
