import { useCallback, useState } from 'react';

export interface Disclosure {
  isOpen: boolean;
  /** Lets a screen on the billing path mount a rarely used sheet only when it is first opened. */
  hasOpened: boolean;
  open: () => void;
  close: () => void;
}

export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const [hasOpened, setHasOpened] = useState(false);
  const open = useCallback(() => {
    setIsOpen(true);
    setHasOpened(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, hasOpened, open, close };
}
