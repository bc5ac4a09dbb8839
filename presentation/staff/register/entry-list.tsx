import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '@/core/money/format-money';
import type { MoneyEntry, MoneyKind } from '@/core/staff/staff-tables';
import { useDateFormat } from '@/presentation/i18n';
import { Card, type IconName, ListGroup, ListRow, Text } from '@/presentation/theme';

interface EntryListProps {
  entries: MoneyEntry[];
  onSelect: (entry: MoneyEntry) => void;
}

const ENTRY_ICONS: Record<MoneyKind, IconName> = {
  advance: 'hand-coins',
  payment: 'banknote',
  deduction: 'circle-minus',
};

export function EntryList({ entries, onSelect }: EntryListProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDayMonth } = useDateFormat();
  if (entries.length === 0) {
    return (
      <Card variant="outlined">
        <Text variant="secondary" color="muted" align="center">
          {t('entry.none')}
        </Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          icon={ENTRY_ICONS[entry.kind]}
          label={t(`kinds.${entry.kind}`)}
          description={[formatDayMonth(entry.date), entry.note].filter(Boolean).join(' · ')}
          trailing={
            <Text weight="semibold" isNumeric>
              {formatRupees(entry.amountPaise)}
            </Text>
          }
          hasChevron
          onPress={() => onSelect(entry)}
        />
      ))}
    </ListGroup>
  );
}
