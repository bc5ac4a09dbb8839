import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CashDay } from '@/core/cash/cash-day';
import type { CashMovementKind } from '@/core/cash/cash-tables';
import type { IsoDate } from '@/core/time/india-time';
import { Button, ListGroup, Text, useDisclosure, useTheme } from '@/presentation/theme';

import { MOVEMENT_ICONS, MovementRow } from './movement-row';
import { MovementSheet } from './movement-sheet';

function MovementButton({
  kind,
  businessDate,
}: {
  kind: CashMovementKind;
  businessDate: IsoDate;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const sheet = useDisclosure();
  return (
    <View style={tw`flex-1`}>
      <Button
        size="small"
        variant="secondary"
        icon={MOVEMENT_ICONS[kind]}
        label={t(`figures.${kind}`)}
        onPress={sheet.open}
      />
      <MovementSheet kind={kind} businessDate={businessDate} sheet={sheet} />
    </View>
  );
}

/** The buttons that add cash in and out, and the day's entries, newest first. */
export function MovementList({ day: { businessDate, movements } }: { day: CashDay }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  return (
    <>
      <View style={tw`flex-row gap-2`}>
        <MovementButton kind="paidIn" businessDate={businessDate} />
        <MovementButton kind="paidOut" businessDate={businessDate} />
      </View>
      {movements.length === 0 ? (
        <Text variant="secondary" color="muted" align="center" style={tw`px-4`}>
          {t('movements.empty')}
        </Text>
      ) : (
        <ListGroup title={t('movements.title')}>
          {[...movements].reverse().map((entry) => (
            <MovementRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
