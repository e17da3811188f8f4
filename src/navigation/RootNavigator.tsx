import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useStoreState } from '@context/AppStoreContext';
import { PartnerDataContext } from '@context/PartnerDataContext';
import { useSnackbar } from '@context/SnackbarContext';
import { MissingAnchorScreen } from '@screens/periodLog/MissingAnchorScreen';
import { getPartnerData } from '@store/selectors';

import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

function useRecoveryNotice(): void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const hasRecoveredData = useStoreState((state) => state.hasRecoveredData);
  const showNotice = useEffectEvent(() => showSnackbar({ text: t('storage.recovered') }));
  useEffect(() => {
    if (hasRecoveredData) {
      showNotice();
    }
  }, [hasRecoveredData]);
}

/** Selects the navigator from the stored data. Requires the core tables. */
export function RootNavigator(): ReactElement {
  const tables = useStoreState(
    useShallow(({ tables: { profile, periodStarts, favourites } }) => ({
      profile,
      periodStarts,
      favourites,
    })),
  );
  const partnerData = useMemo(() => getPartnerData(tables), [tables]);
  useRecoveryNotice();

  if (partnerData === null) {
    return tables.profile.length === 0 ? <OnboardingNavigator /> : <MissingAnchorScreen />;
  }
  return (
    <PartnerDataContext value={partnerData}>
      <MainNavigator />
    </PartnerDataContext>
  );
}
