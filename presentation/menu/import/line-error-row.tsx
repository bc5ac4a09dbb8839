import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LineError } from '@/core/menu/import/imported-menu';
import { IconButton, Text, useTheme } from '@/presentation/theme';

interface LineErrorRowProps {
  error: LineError;
  /** Omitted for a file's row, which is corrected in the spreadsheet. */
  onFix?: (error: LineError) => void;
}

export function LineErrorRow({ error, onFix }: LineErrorRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('menuImport');
  const { lineNumber, sheetName, code, text } = error;
  const location = t(onFix ? 'review.line' : 'review.row', { lineNumber });
  return (
    <View style={tw.style('flex-row items-center gap-2 py-2.5 pl-4', onFix ? 'pr-2' : 'pr-4')}>
      <View style={tw`flex-1`}>
        <Text variant="label" color="muted">
          {sheetName ? `${sheetName} · ${location}` : location}
        </Text>
        <Text numberOfLines={2}>{text}</Text>
        <Text variant="secondary" color="warning">
          {t(`lineErrors.${code}`)}
        </Text>
      </View>
      {onFix && (
        <IconButton
          icon="pencil"
          variant="tonal"
          label={t('review.fixLine', { lineNumber })}
          onPress={() => onFix(error)}
        />
      )}
    </View>
  );
}
