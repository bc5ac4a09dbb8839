import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { toast } from 'sonner-native';

import { TONE_ROLES } from '../colors';
import { TONE_ICONS } from '../components/banner';
import { Button } from '../components/button';
import { Icon } from '../components/icon';
import { Text } from '../components/text';
import { FLOATING_SHADOW } from '../dimensions';
import { useTheme } from '../theme-context';
import type { Action } from '../types';

interface ToastOptions {
  tone?: 'success' | 'error' | 'warning' | 'info';
  description?: string;
  action?: Action;
  /** A toast replaces the visible one with the same id. The default is the message. */
  id?: string;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

function ToastCard({
  message,
  tone = 'success',
  description,
  action,
  id,
}: ToastOptions & { message: string }): ReactElement {
  const { tw } = useTheme();
  const { fill, foreground } = TONE_ROLES[tone];
  return (
    <View style={tw`w-full max-w-130 self-center px-4`}>
      <View
        role="status"
        style={[
          tw.style(
            'flex-row flex-wrap items-center justify-end rounded-2xl border border-border p-1.5',
            `bg-${fill}`,
          ),
          FLOATING_SHADOW,
        ]}
      >
        {/* A long action label wraps below the message and leaves it the full width. */}
        <View style={tw`min-h-12 shrink grow basis-52 flex-row items-center gap-3 px-2.5 py-1.5`}>
          <Icon name={TONE_ICONS[tone]} color={foreground} />
          <View style={tw`flex-1`}>
            <Text variant="secondary" weight="semibold" color={foreground}>
              {message}
            </Text>
            {description ? (
              <Text variant="secondary" color={foreground}>
                {description}
              </Text>
            ) : null}
          </View>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="small"
            style={tw`max-w-full rounded-xl bg-raised`}
            onPress={() => {
              toast.dismiss(id);
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

export function showToast(message: string, { id = message, ...options }: ToastOptions = {}): void {
  const needsAttention =
    options.action !== undefined || options.tone === 'error' || options.tone === 'warning';
  AccessibilityInfo.announceForAccessibility(message);
  toast.custom(<ToastCard {...options} id={id} message={message} />, {
    id,
    // A toast covers the header, so a tap removes it. With an action, that would cancel the button's press.
    onPress: options.action ? undefined : () => toast.dismiss(id),
    duration: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function dismissToast(id: string): void {
  toast.dismiss(id);
}
