import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { EstimateNotice } from '@components/EstimateNotice';
import { FadeInView, Screen, ScreenTitle } from '@components/ui';
import { ZONES } from '@domain/zone';
import { useToday } from '@hooks/useToday';
import type { TabParamList } from '@navigation/routes';
import { SPACING } from '@theme/layout';

import { ZoneCalendar } from './components/ZoneCalendar';
import { ZoneCard } from './components/ZoneCard';

export function ZonesScreen({ route }: BottomTabScreenProps<TabParamList, 'Zones'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [calendarOffset, setCalendarOffset] = useState<number | null>(null);
  const requestId = route.params?.calendarRequestId;
  const handledRequestId = useRef<string>(undefined);

  useEffect(() => {
    if (requestId && requestId !== handledRequestId.current && calendarOffset !== null) {
      handledRequestId.current = requestId;
      scrollRef.current?.scrollTo({ y: calendarOffset - SPACING.md, animated: false });
    }
  }, [calendarOffset, requestId]);

  return (
    <Screen scrollRef={scrollRef}>
      <ScreenTitle title={t('tab.zones')} />
      <FadeInView>
        <View style={styles.grid}>
          {ZONES.map((zone) => (
            <ZoneCard key={zone} zone={zone} />
          ))}
        </View>
      </FadeInView>
      <EstimateNotice />
      <View onLayout={({ nativeEvent }) => setCalendarOffset(nativeEvent.layout.y)}>
        {/* The key selects today again on a new date, and after a tap on the week ahead. */}
        <ZoneCalendar key={`${today}/${requestId}`} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
