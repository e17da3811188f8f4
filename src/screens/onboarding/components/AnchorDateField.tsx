import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text, Touchable } from '@components/ui';
import { CalendarIcon, ChevronRightIcon } from '@components/ui/icons';
import { useTheme } from '@context/ThemeContext';
import { type CalendarDate, getDaysBetween } from '@domain/calendarDate';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { usePickers } from '@hooks/usePickers';
import { useToday } from '@hooks/useToday';
import { SPACING } from '@theme/layout';

interface AnchorDateFieldProps {
  date: CalendarDate | null;
  minimumDate: CalendarDate;
  onPick(date: CalendarDate): void;
}

export function AnchorDateField({ date, minimumDate, onPick }: AnchorDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { pickDate } = usePickers();
  const title = t('setup.lastPeriod');

  return (
    <Touchable onPress={() => pickDate({ title, date: date ?? today, minimumDate, onPick })}>
      <Card style={styles.card}>
        <IconTile icon={CalendarIcon} />
        <View style={styles.texts}>
          <View style={styles.captions}>
            <Text variant="caption">{title}</Text>
            {date !== null && date < today && (
              <Text variant="caption">
                {t('common.daysAgo', { count: getDaysBetween(date, today) })}
              </Text>
            )}
          </View>
          <Text variant="bodyStrong" color={date === null ? theme.brand.text : theme.text}>
            {date === null ? t('setup.chooseDate') : formatDate(date, 'weekdayDayMonth')}
          </Text>
        </View>
        <ChevronRightIcon color={theme.textCaption} size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  texts: { flex: 1 },
  captions: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
