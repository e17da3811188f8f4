import { createContext } from 'react';

import type { PartnerData } from '@store/selectors';

import { useRequiredContext } from './useRequiredContext';

export const PartnerDataContext = createContext<PartnerData | null>(null);

/** Available to every screen after Setup. */
export function usePartnerData(): PartnerData {
  return useRequiredContext(PartnerDataContext, 'PartnerDataContext');
}
