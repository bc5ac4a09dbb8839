export { type DayMark } from './calendar/calendar-day';
export { type DateLimits, Calendar } from './calendar/calendar';
export { DateRangeSheet } from './calendar/date-range-sheet';
export { DateSheet } from './calendar/date-sheet';
export { TimeSheet } from './calendar/time-sheet';
export { LIGHT_COLORS, type ColorRole, type Colors, type Tone, TONE_ROLES } from './colors';
export { AmountRow } from './components/amount-row';
export { Banner } from './components/banner';
export { type ButtonProps, Button } from './components/button';
export { Card } from './components/card';
export { ChangeIndicator } from './components/change-indicator';
export { CheckboxRow } from './components/checkbox-row';
export { Chip, ChipRow } from './components/chip';
export { Divider } from './components/divider';
export { EmptyState } from './components/empty-state';
export { ErrorBoundary } from './components/error-boundary';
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
export { RadioRow, RadioGroup } from './components/radio-group';
export { RankedBar, type RankedBarRow, RankedBars } from './components/ranked-bars';
export { SectionTitle } from './components/section-title';
export { SegmentedControl } from './components/segmented-control';
export { StatusLabel } from './components/status-label';
export { Stepper } from './components/stepper';
export { Switch, SwitchRow } from './components/switch';
export { type TextProps, Text } from './components/text';
export { Touchable } from './components/touchable';
export { Wordmark } from './components/wordmark';
export { GUTTER, MAX_FORM_WIDTH, WIDE_LAYOUT_WIDTH, FAB_CLEARANCE, FLOATING_SHADOW } from './dimensions';
export { DateField } from './fields/date-field';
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
export { MoneyField } from './fields/money-field';
export { PickerField } from './fields/picker-field';
export { SearchField } from './fields/search-field';
export { SelectField } from './fields/select-field';
export { type TextFieldProps, TextField } from './fields/text-field';
export { TimeField } from './fields/time-field';
export { playLightHaptic, playSuccessHaptic, playErrorHaptic } from './haptics';
export { useCommand } from './hooks/use-command';
export { useDiscardGuard } from './hooks/use-discard-guard';
export { type Disclosure, useDisclosure } from './hooks/use-disclosure';
export { useGoBack } from './hooks/use-go-back';
export { useIsWide } from './hooks/use-is-wide';
export { MissingRecordScreen } from './layout/missing-record-screen';
export { NotFoundScreen } from './layout/not-found-screen';
export { ScreenHeader } from './layout/screen-header';
export { Screen } from './layout/screen';
export { TabBar } from './layout/tab-bar';
export { type SheetAction, ActionSheet } from './overlays/action-sheet';
export { type SheetProps, BottomSheet } from './overlays/bottom-sheet';
export { FormSheet } from './overlays/form-sheet';
export { OptionSheet } from './overlays/option-sheet';
export { type ConfirmOptions, runAfterSheetsClose } from './overlays/overlay-store';
export { SheetsHiddenContext } from './overlays/sheets-hidden-context';
export { OptionsButton } from './overlays/options-button';
export { showFailure } from './overlays/show-failure';
export { dismissToast, type ToastOptions, showToast } from './overlays/toast';
export { useConfirm, useConfirmDiscard } from './overlays/use-confirm';
export { type Theme, useTheme } from './theme-context';
export { THEME_PREFERENCES, type ThemePreference, useThemePreference } from './theme-preference';
export { ThemeProvider } from './theme-provider';
export { type IconName, type Action, type OptionValue, type Option } from './types';
export { type FontWeight, type TextVariant, MAX_FONT_SCALE, getTextStyle } from './typography';
