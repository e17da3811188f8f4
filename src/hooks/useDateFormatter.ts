import { useStoreState } from '@context/AppStoreContext';
import { createDateFormatter, type DateFormatter } from '@i18n/dateFormatter';
import { selectLanguage } from '@store/selectors';

import { useToday } from './useToday';

export function useDateFormatter(): DateFormatter {
  const language = useStoreState(selectLanguage);
  const is24Hour = useStoreState((state) => state.is24Hour);
  return createDateFormatter(language, useToday(), is24Hour);
}
