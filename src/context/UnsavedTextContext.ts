import { createContext, useEffect } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const UnsavedTextContext = createContext<((hasUnsavedText: boolean) => void) | null>(null);

/** Has the enclosing sheet ask before it is dismissed while `hasUnsavedText` is true. */
export function useDiscardConfirmation(hasUnsavedText: boolean): void {
  const setHasUnsavedText = useRequiredContext(UnsavedTextContext, 'UnsavedTextContext');
  useEffect(() => {
    setHasUnsavedText(hasUnsavedText);
    return () => setHasUnsavedText(false);
  }, [hasUnsavedText, setHasUnsavedText]);
}
