import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface SheetControls {
  /** Shows `content` in the bottom sheet, replacing the current content. */
  openSheet(content: ReactElement): void;
  closeSheet(): void;
  /** Closes the sheet as the user would: it asks first if typed text would be lost. */
  dismissSheet(): void;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}
