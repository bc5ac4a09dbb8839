import { logActivity } from '@/core/activity/log-activity';
import { calculateDiscountPaise } from '@/core/billing/calculate-bill';
import type { AccountContext } from '@/core/database/account-context';

import type { OpenOrder } from './order-tables';
import { getOrderReference, getSubtotalPaise } from './store-order';

/** Logs the order's discount unless the log already has its current amount. Returns that amount, or null. */
export function logDiscount(context: AccountContext, order: OpenOrder): number | null {
  const { discount, loggedDiscountPaise } = order;
  if (!discount) return null;

  const amountPaise = calculateDiscountPaise(discount, getSubtotalPaise(order));
  if (amountPaise !== loggedDiscountPaise) {
    const percent = discount.type === 'percent' ? discount.percent : null;
    logActivity(context, { kind: 'discount', order: getOrderReference(order), amountPaise, percent });
  }
  return amountPaise;
}
