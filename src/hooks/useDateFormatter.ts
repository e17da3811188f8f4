import { useAppState } from '@context/AppStoreContext';
import { createDateFormatter, type DateFormatter } from '@i18n/dateFormatter';
import { selectLanguage } from '@store/selectors';

import { useToday } from './useToday';

export function useDateFormatter(): DateFormatter {
  const language = useAppState(selectLanguage);
  const is24Hour = useAppState((state) => state.is24Hour);
  return createDateFormatter(language, useToday(), is24Hour);
}
