import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, CardList, ListRow } from '@components/ui';
import { CrownIcon, MessageCircleIcon } from '@components/ui/icons';
import { useStoreState } from '@context/AppStoreContext';
import { useTheme } from '@context/ThemeContext';
import { toCalendarDate, toClockTime } from '@domain/calendarDate';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useToday } from '@hooks/useToday';
import { selectIsPremium } from '@store/selectors';

export function ThreadList({ title }: { title: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { formatShortDate, formatTime } = useDateFormatter();
  const threads = useStoreState((state) => state.tables.chatThreads);
  const isPremium = useStoreState(selectIsPremium);

  function formatInstant(instant: Date): string {
    const date = toCalendarDate(instant);
    const dateText = date === today ? t('common.today') : formatShortDate(date);
    return `${dateText} · ${formatTime(toClockTime(instant))}`;
  }

  const header = (
    <>
      {title}
      {!isPremium && (
        <Banner
          icon={CrownIcon}
          tone={theme.premium}
          title={t('wingman.expiredTitle')}
          text={t('wingman.expiredBody')}
        >
          <Button
            label={t('settings.goPremium')}
            isCompact
            onPress={() => navigation.navigate('Paywall')}
          />
        </Banner>
      )}
    </>
  );

  return (
    <CardList
      items={[...threads].reverse()}
      header={header}
      getKey={({ id }) => id}
      renderRow={(thread) => (
        <ListRow
          icon={MessageCircleIcon}
          title={thread.title}
          subtitle={formatInstant(new Date(thread.updatedAt))}
          onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
        />
      )}
    />
  );
}
