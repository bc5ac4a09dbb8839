export const GST_RATES = [0, 5, 12, 18, 28, 40] as const;
export const RESTAURANT_GST_RATE = 5;
/** Slabs that the September 2025 revision replaced. They remain for goods still taxed at them. */
export const OLDER_GST_RATES: readonly number[] = [12, 28];
export const RESTAURANT_SERVICE_SAC = '996331';
