import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_LINE_COUNT } from '@/core/menu/import/import-limits';
import { splitLines } from '@/core/menu/parse-menu-text';
import {
  Button,
  Card,
  Screen,
  Text,
  TextField,
  useCommand,
  useDiscardGuard,
  useTheme,
} from '@/presentation/theme';

interface PasteEditorProps {
  text: string;
  onChangeText: (text: string) => void;
  onReview: () => void;
}

export function PasteEditor({ text, onChangeText, onReview }: PasteEditorProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('menuImport');
  const [error, setError] = useState<string>();
  const isBlank = text.trim() === '';
  useDiscardGuard(!isBlank);

  function changeText(nextText: string): void {
    setError(undefined);
    onChangeText(nextText);
  }

  const pasteClipboard = useCommand(
    async () => {
      const clipboardText = await getStringAsync();
      if (clipboardText.trim() === '') setError(t('paste.clipboardEmpty'));
      else changeText(isBlank ? clipboardText : `${text}\n${clipboardText}`);
    },
    { failureMessage: t('paste.clipboardEmpty') },
  );

  function reviewText(): void {
    if (isBlank) setError(t('paste.required'));
    else if (splitLines(text).length > MAX_LINE_COUNT) setError(t('refusals.tooManyLines'));
    else onReview();
  }

  return (
    <Screen title={t('paste.title')} footer={<Button label={t('paste.review')} onPress={reviewText} />}>
      <TextField
        label={t('paste.field')}
        placeholder={t('paste.placeholder')}
        value={text}
        onChangeText={changeText}
        error={error}
        multiline
        numberOfLines={isBlank ? undefined : 9}
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        size="small"
        icon="clipboard-paste"
        label={t('paste.fromClipboard')}
        onPress={pasteClipboard.run}
      />
      <Card style={tw`gap-2`}>
        <Text variant="secondary" color="muted">
          {t('paste.help')}
        </Text>
        <View style={tw`gap-1 rounded-lg bg-selected px-3 py-2`}>
          <Text variant="label" weight="semibold" color="primary">
            {t('paste.exampleTitle')}
          </Text>
          <Text variant="secondary" weight="medium">
            {t('paste.example')}
          </Text>
        </View>
      </Card>
    </Screen>
  );
}
