import { type ReactElement, useEffect } from 'react';
import { toast, Toaster } from 'sonner-native';

/** Toasts appear at the top, clear of the docked buttons that the next bill needs. */
export function ToastHost(): ReactElement {
  // The toast store outlives the React tree, which Android recreates along with the activity.
  useEffect(() => () => void toast.dismiss(), []);

  return <Toaster position="top-center" visibleToasts={2} gap={8} swipeToDismissDirection="up" />;
}
