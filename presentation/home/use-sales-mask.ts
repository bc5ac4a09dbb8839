import { defineLocalSetting } from '@/core/database/local-settings';
import { formatRupees } from '@/core/money/format-money';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useCommand } from '@/presentation/theme';

const MASKED_AMOUNT = '₹••••';

const isMaskedSetting = defineLocalSetting('home.isSalesMasked', false);

interface SalesMask {
  isMasked: boolean;
  toggleMask: () => void;
  formatSales: (paise: number) => string;
}

/** Customers can see Home across the counter, so this phone can mask its sales amounts. */
export function useSalesMask(): SalesMask {
  const { database } = useAccountContext();
  const isMasked = useLiveQuery(isMaskedSetting.getValue);
  const toggle = useCommand(() => isMaskedSetting.setValue(database, !isMasked), { isRepeatable: true });
  return {
    isMasked,
    toggleMask: toggle.run,
    formatSales: (paise) => (isMasked ? MASKED_AMOUNT : formatRupees(paise)),
  };
}
