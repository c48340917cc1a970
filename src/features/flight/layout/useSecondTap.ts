import { useEffect, useState } from 'react';

const SECOND_TAP_TIMEOUT_MS = 4000;

/** Guards an action against a stray touch without a dialog: `onConfirm` runs on a second tap within 4 s. */
export function useSecondTap(onConfirm: () => void): { readonly isArmed: boolean; handleTap(): void } {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    if (!isArmed) return undefined;
    const timer = setTimeout(() => setIsArmed(false), SECOND_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isArmed]);

  return {
    isArmed,
    handleTap() {
      setIsArmed(!isArmed);
      if (isArmed) onConfirm();
    },
  };
}
