import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Activity, ActivityEntry } from '@/core/activity/activity-tables';
import { formatRupees } from '@/core/money/format-money';
import { getIndiaDate } from '@/core/time/india-time';
import { useDateFormat, useLanguage } from '@/presentation/i18n';
import { Icon, type IconName, Text, type Tone, TONE_ROLES, useTheme } from '@/presentation/theme';

import { describeActivity, findActivityAmountPaise } from './describe-activity';

const KIND_STYLES: Record<Activity['kind'], { icon: IconName; tone: Tone }> = {
  discount: { icon: 'badge-percent', tone: 'primary' },
  lineReduction: { icon: 'circle-minus', tone: 'warning' },
  orderVoid: { icon: 'ban', tone: 'error' },
  billCancellation: { icon: 'file-x', tone: 'error' },
  paymentCorrection: { icon: 'arrow-left-right', tone: 'info' },
  priceChange: { icon: 'tag', tone: 'info' },
  cashPaidOut: { icon: 'banknote', tone: 'warning' },
  cashInRemoval: { icon: 'trash-2', tone: 'error' },
  cashOutRemoval: { icon: 'trash-2', tone: 'error' },
  openingCashChange: { icon: 'wallet', tone: 'info' },
  upiIdChange: { icon: 'qr-code', tone: 'warning' },
  gstinChange: { icon: 'building-2', tone: 'info' },
  backOfficeLock: { icon: 'lock-keyhole', tone: 'neutral' },
  backOfficeUnlock: { icon: 'lock-keyhole-open', tone: 'warning' },
  deviceSignOut: { icon: 'log-out', tone: 'neutral' },
  pinChange: { icon: 'key-round', tone: 'neutral' },
  pinReset: { icon: 'shield-alert', tone: 'warning' },
};

interface ActivityRowProps {
  entry: ActivityEntry;
  /** The entry above this one. The row has a date heading when that entry is from another day. */
  newerEntry: ActivityEntry | undefined;
}

export function ActivityRow({ entry: { activity, createdAt }, newerEntry }: ActivityRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['activity', 'common']);
  const language = useLanguage();
  const { formatRelativeDate, formatTime } = useDateFormat();
  const { icon, tone } = KIND_STYLES[activity.kind];
  const date = getIndiaDate(createdAt);
  const description = describeActivity(activity, t, language);
  const amountPaise = findActivityAmountPaise(activity);

  return (
    <View style={tw`px-4`}>
      {(!newerEntry || getIndiaDate(newerEntry.createdAt) !== date) && (
        <Text
          role="heading"
          aria-level={2}
          variant="secondary"
          weight="semibold"
          color="muted"
          style={tw`pt-4`}
        >
          {formatRelativeDate(date)}
        </Text>
      )}
      <View accessible style={tw`flex-row gap-3 border-b border-border py-3`}>
        <View
          style={tw.style(
            'h-10 w-10 items-center justify-center rounded-full',
            `bg-${TONE_ROLES[tone].fill}`,
          )}
        >
          <Icon name={icon} color={TONE_ROLES[tone].foreground} />
        </View>
        <View style={tw`flex-1 justify-center`}>
          <Text>{t(`kinds.${activity.kind}`)}</Text>
          {description !== '' && (
            <Text variant="secondary" color="muted">
              {description}
            </Text>
          )}
        </View>
        <View style={tw.style('items-end gap-0.5', amountPaise === null ? 'justify-center' : 'pt-0.5')}>
          {amountPaise !== null && (
            <Text weight="semibold" isNumeric>
              {formatRupees(amountPaise)}
            </Text>
          )}
          <Text variant="label" color="muted" isNumeric>
            {formatTime(createdAt)}
          </Text>
        </View>
      </View>
    </View>
  );
}
