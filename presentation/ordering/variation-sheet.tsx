import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalizedName } from '@/core/locale/language';
import type { MenuItem } from '@/core/menu/menu-tables';
import { formatRupees } from '@/core/money/format-money';
import { useLanguage } from '@/presentation/i18n';
import { BottomSheet, Card, Icon, Text, useTheme } from '@/presentation/theme';

interface VariationSheetProps {
  item: MenuItem | null;
  onSelect: (itemId: string, variationId: string) => void;
  onClose: () => void;
}

export function VariationSheet({ item, onSelect, onClose }: VariationSheetProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const language = useLanguage();
  return (
    <BottomSheet
      isOpen={item !== null}
      onClose={onClose}
      title={item ? getLocalizedName(item.names, language) : ''}
      subtitle={t('chooseVariation')}
    >
      <View style={tw`gap-2`}>
        {item?.variations.map(({ id, names, pricePaise }) => (
          <Card
            key={id}
            variant="outlined"
            aria-label={`${getLocalizedName(names, language)}, ${formatRupees(pricePaise)}`}
            onPress={() => {
              onClose();
              onSelect(item.id, id);
            }}
            style={tw`min-h-16 flex-row items-center gap-3`}
          >
            <Text weight="semibold" style={tw`flex-1`}>
              {getLocalizedName(names, language)}
            </Text>
            <Text variant="subtitle" isNumeric>
              {formatRupees(pricePaise)}
            </Text>
            <Icon name="circle-plus" size={24} color="primary" />
          </Card>
        ))}
      </View>
    </BottomSheet>
  );
}
