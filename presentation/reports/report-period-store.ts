import { create } from 'zustand';

import type { ReportPeriod } from '@/core/reports/report-period';

/** The Reports tab's selection. It is a store so that Home and the daily summary can open a given period. */
const useReportPeriodStore = create<{ period: ReportPeriod }>(() => ({ period: { preset: 'today' } }));

export function useReportPeriod(): ReportPeriod {
  return useReportPeriodStore((state) => state.period);
}

export function selectReportPeriod(period: ReportPeriod): void {
  useReportPeriodStore.setState({ period });
}
