import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/button';
import { Text } from '../components/text';
import { useTheme } from '../theme-context';
import { answerConfirmRequest, type ConfirmOptions } from './overlay-store';

export function ConfirmPrompt({ options }: { options: ConfirmOptions }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const { title, message, confirmLabel, cancelLabel = t('actions.cancel'), isDestructive } = options;
  const buttonStyle = tw`min-w-28 max-w-full grow px-4`;
  return (
    <View role="alertdialog" aria-label={title} style={tw`gap-2 p-6`}>
      <Text role="heading" aria-level={2} variant="subtitle">
        {title}
      </Text>
      {message ? (
        <Text weight="regular" color="muted">
          {message}
        </Text>
      ) : null}
      {/* Labels too long for one row stack, with the confirming button on top. */}
      <View style={tw`mt-4 flex-row flex-wrap-reverse gap-2`}>
        <Button
          label={cancelLabel}
          variant="outline"
          size="small"
          style={buttonStyle}
          onPress={() => answerConfirmRequest(false)}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          size="small"
          style={buttonStyle}
          onPress={() => answerConfirmRequest(true)}
        />
      </View>
    </View>
  );
}
