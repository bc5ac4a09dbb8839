import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LineError } from '@/core/menu/import/imported-menu';
import { BottomSheet, Button, TextField, useTheme } from '@/presentation/theme';

interface FixLineSheetProps {
  /** Null while the sheet is closed. */
  error: LineError | null;
  onClose: () => void;
  onReplace: (lineNumber: number, text: string) => void;
}

function FixLineForm({
  error,
  onSubmit,
}: {
  error: LineError;
  onSubmit: (text: string) => void;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['menuImport', 'common']);
  const [text, setText] = useState(error.text);
  return (
    <>
      <TextField
        label={t('review.line', { lineNumber: error.lineNumber })}
        hint={t(error.code === 'missingPrice' ? 'review.headingHint' : `lineErrors.${error.code}`)}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        autoCorrect={false}
      />
      <View style={tw`flex-row gap-2`}>
        <Button
          variant="destructive"
          label={t('common:actions.remove')}
          onPress={() => onSubmit('')}
          style={tw`flex-1`}
        />
        <Button label={t('common:actions.done')} onPress={() => onSubmit(text)} style={tw`flex-1`} />
      </View>
    </>
  );
}

export function FixLineSheet({ error, onClose, onReplace }: FixLineSheetProps): ReactElement {
  const { t } = useTranslation('menuImport');
  return (
    <BottomSheet
      isOpen={error !== null}
      onClose={onClose}
      title={t('review.fixLine', { lineNumber: error?.lineNumber })}
    >
      {error && (
        <FixLineForm
          error={error}
          onSubmit={(text) => {
            onReplace(error.lineNumber, text);
            onClose();
          }}
        />
      )}
    </BottomSheet>
  );
}
