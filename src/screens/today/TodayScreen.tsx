import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { CycleLengthSuggestion } from '@components/CycleLengthSuggestion';
import { EstimateNotice } from '@components/EstimateNotice';
import {
  Banner,
  Button,
  FadeInView,
  IconButton,
  ListRow,
  ListSection,
  Screen,
  ScreenTitle,
} from '@components/ui';
import {
  CalendarClockIcon,
  CalendarPlusIcon,
  HeartIcon,
  ListChecksIcon,
} from '@components/ui/icons';
import { useStoreState } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import { getCycleStatus } from '@domain/cycle';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { useToday } from '@hooks/useToday';
import { selectIsAiAllowed } from '@store/selectors';

import { CycleCard } from './components/CycleCard';
import { TipCard } from './components/TipCard';
import { useDailyTip } from './useDailyTip';
import { useTipRequests } from './useTipRequests';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { cycle, favourites, profile } = usePartnerData();
  const hasCompletedActions = useStoreState((state) => state.tables.completedActions.length > 0);
  const isAiAllowed = useStoreState(selectIsAiAllowed);
  const dailyTip = useDailyTip();
  const { chooseAnotherTip, isChoosing, refreshAiTip, isRefreshing } = useTipRequests(
    dailyTip.isDone,
  );

  const name = profile.partnerName;
  const openFavourites = (): void => navigation.navigate('Favourites');
  const openLogPeriod = (): void => navigation.navigate('LogPeriod');

  return (
    <Screen
      refreshControl={
        isAiAllowed ? (
          <RefreshControl
            refreshing={isRefreshing}
            colors={[theme.brand.text]}
            progressBackgroundColor={theme.surface}
            tintColor={theme.brand.text}
            onRefresh={refreshAiTip}
          />
        ) : undefined
      }
    >
      <ScreenTitle
        overline={formatDate(today, 'weekdayDayMonth')}
        title={name === null ? t('today.title') : t('today.titleNamed', { name })}
      >
        <IconButton
          icon={HeartIcon}
          label={t('favourites.title')}
          variant="outlined"
          onPress={openFavourites}
        />
        <IconButton
          icon={CalendarPlusIcon}
          label={t('periodLog.title')}
          variant="outlined"
          onPress={openLogPeriod}
        />
      </ScreenTitle>
      {getCycleStatus(cycle, today).isAnchorStale && (
        <Banner
          icon={CalendarClockIcon}
          tone={theme.brand}
          title={t('today.staleTitle')}
          text={t('today.staleBody')}
        >
          <Button label={t('today.staleAction')} isCompact onPress={openLogPeriod} />
        </Banner>
      )}
      <FadeInView>
        <CycleCard />
      </FadeInView>
      <FadeInView>
        <TipCard {...dailyTip} isChoosing={isChoosing} onChooseAnother={chooseAnotherTip} />
      </FadeInView>
      <EstimateNotice />
      <CycleLengthSuggestion />
      {(favourites.length === 0 || hasCompletedActions) && (
        <ListSection>
          {favourites.length === 0 && (
            <ListRow icon={HeartIcon} title={t('today.noFavourites')} onPress={openFavourites} />
          )}
          {hasCompletedActions && (
            <ListRow
              icon={ListChecksIcon}
              title={t('recentActions.title')}
              onPress={() => navigation.navigate('RecentActions')}
            />
          )}
        </ListSection>
      )}
    </Screen>
  );
}
