import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';

/** Toasts appear at the top, clear of the docked buttons that the next bill needs. */
export function ToastHost(): ReactElement {
  return <Toaster position="top-center" visibleToasts={2} gap={8} swipeToDismissDirection="up" />;
}
