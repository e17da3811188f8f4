import { useAppState } from '@context/AppStoreContext';
import type { CalendarDate } from '@domain/calendarDate';

export function useToday(): CalendarDate {
  return useAppState((state) => state.today);
}
