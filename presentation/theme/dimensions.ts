export const GUTTER = 16;
export const MAX_FORM_WIDTH = 720;
export const WIDE_LAYOUT_WIDTH = 840;

/** Bottom padding that lets a list's last row scroll clear of the floating action button. */
export const FAB_CLEARANCE = 96;

export const FLOATING_SHADOW = { boxShadow: '0px 4px 16px rgba(0, 0, 0, 0.2)' };
