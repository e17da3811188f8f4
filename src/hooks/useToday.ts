import { useStoreState } from '@context/AppStoreContext';
import type { CalendarDate } from '@domain/calendarDate';

export function useToday(): CalendarDate {
  return useStoreState((state) => state.today);
}
