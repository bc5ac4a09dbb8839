/** Groups an integer's digits the Indian way: 1,23,456. */
export function formatCount(count: number): string {
  return String(count).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** "1,23,456.50": always two decimals and only ASCII, for columns of amounts. */
export function formatAmount(paise: number): string {
  const absolutePaise = Math.abs(Math.round(paise));
  const sign = paise < 0 && absolutePaise > 0 ? '-' : '';
  return `${sign}${formatCount(Math.floor(absolutePaise / 100))}.${String(absolutePaise % 100).padStart(2, '0')}`;
}

/** "₹84", "₹1,23,456.50" or "−₹40": paise appear only when there are some. */
export function formatRupees(paise: number): string {
  return `₹${formatAmount(paise).replace(/\.00$/, '')}`.replace('₹-', '−₹');
}

/** "1250.5" as a field's initial text, which `parseAmountPaise` reads back. */
export function formatAmountInput(paise: number): string {
  return (paise / 100).toFixed(paise % 100 === 0 ? 0 : 2);
}
