import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { setLineDetails } from '@/core/orders/edit-lines';
import { getLineName } from '@/core/orders/line-name';
import { lineSchema } from '@/core/orders/order-schemas';
import type { OpenOrder, OrderLine } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import {
  Chip,
  ChipRow,
  type Disclosure,
  FormSheet,
  FormTextField,
  Text,
  useCommand,
} from '@/presentation/theme';

const NOTE_PRESETS = ['lessSpicy', 'noOnion', 'noSugar', 'lessOil'] as const;

interface LineSheetProps {
  order: OpenOrder;
  line: OrderLine;
  sheet: Disclosure;
  onChangeQuantity: (line: OrderLine, quantity: number) => Promise<boolean>;
}

/** A line's typed quantity, its note for the kitchen and its seat. */
export function LineSheet({ order, line, sheet, onChangeQuantity }: LineSheetProps): ReactElement {
  const { t } = useTranslation('ordering');
  const context = useAccountContext();
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(lineSchema),
    values: { quantity: String(line.quantity), note: line.note ?? '', seatNumber: line.seatNumber },
  });
  const seat = useController({ control: form.control, name: 'seatNumber' }).field;

  const save = useCommand(async ({ quantity, note, seatNumber }: z.output<typeof lineSchema>) => {
    setLineDetails(context, order.id, line.id, { note, seatNumber });
    if (quantity !== line.quantity) await onChangeQuantity(line, quantity);
    sheet.close();
  });

  function appendNote(preset: string): void {
    form.setValue('note', [form.getValues('note').trim(), preset].filter(Boolean).join(', '), {
      shouldDirty: true,
    });
  }

  return (
    <FormSheet sheet={sheet} form={form} title={getLineName(line, language)} onSubmit={save.run}>
      <FormTextField
        control={form.control}
        name="quantity"
        label={t('line.quantity')}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <View>
        <FormTextField
          control={form.control}
          name="note"
          label={t('line.note')}
          hint={line.sentQuantity > 0 ? t('line.sentHint') : undefined}
        />
        <ChipRow>
          {NOTE_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`line.presets.${preset}`)}
              onPress={() => appendNote(t(`line.presets.${preset}`))}
            />
          ))}
        </ChipRow>
      </View>
      {order.seats.length > 1 && (
        <View>
          <Text variant="secondary" color="muted">
            {t('line.seat')}
          </Text>
          <ChipRow isWrapped>
            {[null, ...order.seats].map((seatNumber) => (
              <Chip
                key={seatNumber ?? 'shared'}
                label={seatNumber === null ? t('line.shared') : String(seatNumber)}
                isSelected={seat.value === seatNumber}
                onPress={() => seat.onChange(seatNumber)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </FormSheet>
  );
}
