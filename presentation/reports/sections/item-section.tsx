import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RankedBars } from '@/presentation/theme';

import { type ItemDimension, ItemDimensionControl } from '../item-dimension-control';
import { useItemBar } from '../use-item-bar';
import { ReportSection, type SectionProps } from './report-section';

const TOP_ROW_COUNT = 5;

export function ItemSection({ report: { range, items, categories } }: SectionProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const [dimension, setDimension] = useState<ItemDimension>('item');
  const createBar = useItemBar(range, dimension);
  const rows = dimension === 'item' ? items : categories;

  return (
    <ReportSection
      title={t('sections.bestSellers')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => router.push({ pathname: '/report/items', params: { ...range, dimension } }),
      }}
    >
      <ItemDimensionControl value={dimension} onChange={setDimension} />
      <RankedBars rows={rows.slice(0, TOP_ROW_COUNT).map(createBar)} />
    </ReportSection>
  );
}
