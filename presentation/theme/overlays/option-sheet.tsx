import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../components/empty-state';
import { RadioRow } from '../components/radio-group';
import { SearchField } from '../fields/search-field';
import type { Option, OptionValue } from '../types';
import { BottomSheet, type SheetProps } from './bottom-sheet';

interface OptionSheetProps<Value extends OptionValue> extends SheetProps {
  options: readonly Option<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation('common');
  const windowHeight = useWindowDimensions().height;
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const normalizedQuery = query.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(normalizedQuery),
  );

  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet
      {...sheetProps}
      isPadded={false}
      header={isSearchable && <SearchField value={query} onChangeText={setQuery} />}
      onDismissed={() => setQuery('')}
    >
      {/* The minimum height keeps the sheet from collapsing as the search narrows the list. */}
      <View style={isSearchable && { minHeight: windowHeight / 2 }}>
        <View role="radiogroup" aria-label={sheetProps.title}>
          {matches.map((option) => (
            <RadioRow
              key={String(option.value)}
              label={option.label}
              description={option.description}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
        {matches.length === 0 && (
          <EmptyState
            icon="search-x"
            tone="neutral"
            title={t('states.noResults')}
            message={t('states.noResultsHint')}
          />
        )}
      </View>
    </BottomSheet>
  );
}
