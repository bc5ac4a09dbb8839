import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ItemFormValues } from '@/core/menu/menu-schemas';
import { getOutlet } from '@/core/outlet/outlet';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { FormGstRateField } from '@/presentation/settings/gst-rate-field';
import { FormSwitchRow, FormTextField, ListGroup } from '@/presentation/theme';

import { NameField, TranslationFields } from '../name-fields';
import { CategoryField } from './category-field';
import { MealTimesField } from './meal-times-field';
import { PriceFields } from './price-fields';

export function ItemFields({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation('menu');
  const { control, getValues, setFocus } = useFormContext<ItemFormValues>();
  const { gstScheme, pricesIncludeGst } = useLiveQuery(getOutlet);
  const chargesGst = gstScheme === 'regular';
  const priceHint = t(pricesIncludeGst ? 'item.priceIncludesGst' : 'item.priceExcludesGst');

  return (
    <>
      <NameField
        path="names"
        label={t('item.name')}
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(getValues('variations').length > 0 ? 'variations.0.price' : 'price')}
      />
      <PriceFields priceHint={chargesGst ? priceHint : undefined} />
      <CategoryField />
      <TranslationFields path="names" />
      <MealTimesField />
      <FormGstRateField
        control={control}
        name="gstRate"
        label={t('item.gstRate')}
        hint={chargesGst ? undefined : t('item.gstNotCharged')}
      />
      <FormTextField
        control={control}
        name="hsnCode"
        label={t('item.hsnCode')}
        hint={t('item.hsnHint')}
        keyboardType="number-pad"
      />
      <ListGroup>
        <FormSwitchRow
          control={control}
          name="isInStock"
          label={t('item.inStock')}
          description={t('item.inStockHint')}
        />
      </ListGroup>
    </>
  );
}
