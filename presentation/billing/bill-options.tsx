import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillDraft } from '@/core/billing/bill-draft';
import { formatMobileNumber } from '@/core/input/parse-input';
import { formatRupees } from '@/core/money/format-money';
import type { OpenOrder } from '@/core/orders/order-tables';
import { CustomerSheet } from '@/presentation/ordering/customer-sheet';
import { Chip, ChipRow, useDisclosure, useIsWide } from '@/presentation/theme';

import { BusinessSheet } from './business-sheet';
import { DiscountSheet } from './discount-sheet';

/** The discount, the customer and the business details, each as a chip that shows its value. */
export const BillOptions = memo(function BillOptions({
  order,
  draft,
}: {
  order: OpenOrder;
  draft: BillDraft;
}): ReactElement {
  const { t } = useTranslation(['billing', 'ordering']);
  const isWide = useIsWide();
  const discountSheet = useDisclosure();
  const customerSheet = useDisclosure();
  const businessSheet = useDisclosure();
  const customerText = order.customerName ?? (order.customerPhone && formatMobileNumber(order.customerPhone));

  return (
    <>
      <ChipRow isWrapped={isWide || customerText !== null || order.businessCustomer !== null}>
        <Chip
          icon="badge-percent"
          label={
            order.discount
              ? t('discount.applied', { amount: formatRupees(draft.discountPaise) })
              : t('discount.title')
          }
          isSelected={order.discount !== null}
          onPress={discountSheet.open}
        />
        <Chip
          icon="user"
          label={customerText ?? t('ordering:customer.title')}
          isSelected={customerText !== null}
          onPress={customerSheet.open}
        />
        <Chip
          icon="building-2"
          label={order.businessCustomer?.name ?? t('business.shortTitle')}
          aria-label={order.businessCustomer?.name ?? t('business.title')}
          isSelected={order.businessCustomer !== null}
          onPress={businessSheet.open}
        />
      </ChipRow>
      {discountSheet.hasOpened && <DiscountSheet order={order} sheet={discountSheet} />}
      {customerSheet.hasOpened && <CustomerSheet order={order} sheet={customerSheet} />}
      {businessSheet.hasOpened && (
        <BusinessSheet order={order} placeOfSupply={draft.placeOfSupply} sheet={businessSheet} />
      )}
    </>
  );
});
