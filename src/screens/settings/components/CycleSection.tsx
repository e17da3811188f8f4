import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '@components/ui';
import {
  CalendarIcon,
  DropletIcon,
  HeartIcon,
  RefreshCwIcon,
  UserRoundIcon,
} from '@components/ui/icons';
import { usePartnerData } from '@context/PartnerDataContext';
import { useSheet } from '@context/SheetContext';

import { LengthsSheet } from './LengthsSheet';
import { NameSheet } from './NameSheet';

export function CycleSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const { favourites, profile } = usePartnerData();
  const { partnerName, cycleLength, periodLength } = profile;

  function editLengths(): void {
    openSheet(<LengthsSheet initialLengths={{ cycleLength, periodLength }} />);
  }

  return (
    <ListSection title={t('settings.cycleSection')}>
      <ListRow
        icon={UserRoundIcon}
        title={t('settings.name')}
        value={partnerName ?? t('settings.nameNotSet')}
        onPress={() => openSheet(<NameSheet initialName={partnerName ?? ''} />)}
      />
      <ListRow
        icon={RefreshCwIcon}
        title={t('cycle.cycleLength')}
        value={t('common.dayCount', { count: cycleLength })}
        onPress={editLengths}
      />
      <ListRow
        icon={DropletIcon}
        title={t('cycle.periodLength')}
        value={t('common.dayCount', { count: periodLength })}
        onPress={editLengths}
      />
      <ListRow
        icon={CalendarIcon}
        title={t('settings.periodHistory')}
        onPress={() => navigation.navigate('LogPeriod', { initialDate: null })}
      />
      <ListRow
        icon={HeartIcon}
        title={t('favourites.title')}
        value={String(favourites.length)}
        onPress={() => navigation.navigate('Favourites')}
      />
    </ListSection>
  );
}
