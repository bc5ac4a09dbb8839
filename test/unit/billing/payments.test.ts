import { createUpiUri, resolvePayments, suggestCashAmounts } from '@/core/billing/payments';

test('refuses split parts that do not sum to the total', () => {
  const parts = [{ mode: 'cash', amountPaise: 6000 }];

  expect(() => resolvePayments({ mode: 'split', parts }, 21_000)).toThrow('sum to totalPaise 21000');
});

test('refuses cash received below the total', () => {
  expect(() => resolvePayments({ mode: 'cash', receivedPaise: 5000 }, 8400)).toThrow('got 5000');
});

test('suggests the banknote amounts above the total', () => {
  expect(suggestCashAmounts(8400)).toEqual([9000, 10_000, 20_000, 50_000]);
});

test('encodes a UPI request with spaces as %20 and the name as text', () => {
  const uri = createUpiUri({
    upiId: 'shop@bank',
    payeeName: 'Tea & Snacks',
    amountPaise: 108_400,
    note: 'Token 7',
  });

  expect(uri).toBe('upi://pay?pa=shop@bank&pn=Tea%20%26%20Snacks&am=1084.00&cu=INR&tn=Token%207');
});
