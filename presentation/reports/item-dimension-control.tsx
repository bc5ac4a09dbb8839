import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/presentation/theme';

export const ITEM_DIMENSIONS = ['item', 'category'] as const;
export type ItemDimension = (typeof ITEM_DIMENSIONS)[number];

export function ItemDimensionControl(props: {
  value: ItemDimension;
  onChange: (dimension: ItemDimension) => void;
}): ReactElement {
  const { t } = useTranslation('reports');
  const options = ITEM_DIMENSIONS.map((value) => ({ value, label: t(`items.${value}`) }));
  return <SegmentedControl {...props} label={t('items.groupBy')} options={options} />;
}
