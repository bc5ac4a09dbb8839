import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { markAttendance } from '@/core/staff/salary-entries';
import { ATTENDANCE_KINDS, type AttendanceKind, type StaffMember } from '@/core/staff/staff-tables';
import type { IsoDate } from '@/core/time/india-time';
import { useAccountContext } from '@/presentation/database/account-context';
import { Icon, playLightHaptic, Text, TONE_ROLES, Touchable, useTheme } from '@/presentation/theme';

import { ATTENDANCE_STYLES } from './attendance-styles';
import { useStaffCommand } from './use-staff-command';

interface AttendanceButtonsProps {
  member: StaffMember;
  date: IsoDate;
  value: AttendanceKind | null;
  onMarked?: () => void;
}

/** One tap marks the day. A tap on the current mark clears it. */
export function AttendanceButtons({ member, date, value, onMarked }: AttendanceButtonsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('staff');
  const context = useAccountContext();

  const toggleMark = useStaffCommand((kind: AttendanceKind) => {
    markAttendance(context, member.id, date, kind === value ? null : kind);
    playLightHaptic();
    onMarked?.();
  });

  return (
    <View
      role="group"
      aria-label={t('attendance.of', { name: member.name })}
      style={tw`flex-row rounded-xl bg-surface`}
    >
      {ATTENDANCE_KINDS.map((kind) => {
        const { tone, icon } = ATTENDANCE_STYLES[kind];
        const { fill, foreground } = TONE_ROLES[tone];
        const isSelected = kind === value;
        const color = isSelected ? foreground : 'muted';
        const label = t(`kinds.${kind}`);
        return (
          <Touchable
            key={kind}
            aria-label={`${member.name}, ${label}`}
            accessibilityState={{ selected: isSelected }}
            aria-pressed={isSelected}
            onPress={() => toggleMark.run(kind)}
            style={tw.style(
              'min-h-12 grow items-center justify-center rounded-xl border px-0.5 py-1',
              // Only a label of several words can wrap into less width.
              label.includes(' ') && 'shrink',
              isSelected ? `bg-${fill} border-${foreground}` : 'border-surface',
            )}
          >
            <Icon name={icon} size={16} color={color} />
            <Text variant="label" weight="medium" color={color} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
