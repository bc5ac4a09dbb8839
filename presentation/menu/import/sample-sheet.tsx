import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MENU_COLUMNS } from '@/core/menu/spreadsheet/menu-columns';
import { Text, useTheme } from '@/presentation/theme';

const { category, name, variation, price } = MENU_COLUMNS;

/** In English in every language, as the headings of an exported file are. */
const SAMPLE_ROWS = [
  [category.heading, name.heading, variation.heading, price.heading],
  ['Tiffin', 'Idli', '', '40'],
  ['Rice', 'Biryani', 'Half', '120'],
  ['Rice', 'Biryani', 'Full', '200'],
];
const COLUMN_WEIGHTS = [11, 8, 11, 6];

export function SampleSheet(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`overflow-hidden rounded-2xl border border-border`}>
      {SAMPLE_ROWS.map((cells, rowIndex) => (
        <View
          key={cells.join()}
          style={tw.style('flex-row px-3 py-2', rowIndex === 0 ? 'bg-selected' : 'border-t border-border')}
        >
          {cells.map((cell, columnIndex) => (
            <Text
              key={columnIndex}
              variant="secondary"
              weight={rowIndex === 0 ? 'semibold' : 'regular'}
              color={rowIndex === 0 ? 'primary' : 'text'}
              align={columnIndex === cells.length - 1 ? 'right' : undefined}
              numberOfLines={1}
              style={{ flex: COLUMN_WEIGHTS[columnIndex] }}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
