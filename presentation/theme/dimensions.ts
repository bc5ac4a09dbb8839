export const GUTTER = 16;
export const MAX_FORM_WIDTH = 720;
export const WIDE_LAYOUT_WIDTH = 840;

/** Material's limit for a sheet. On a wider Android window, @expo/ui centres window-wide content in it. */
export const MAX_SHEET_WIDTH = 640;

/** Bottom padding that lets a list's last row scroll clear of the floating action button. */
export const FAB_CLEARANCE = 96;

export const FLOATING_SHADOW = { boxShadow: '0px 4px 16px rgba(0, 0, 0, 0.2)' };
