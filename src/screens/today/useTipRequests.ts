import { useTranslation } from 'react-i18next';

import { useActions } from '@context/AppStoreContext';
import { useSnackbar } from '@context/SnackbarContext';
import { useTask } from '@hooks/useTask';

interface TipRequests {
  /** Requests an AI tip where that is allowed, and selects a local tip otherwise. */
  chooseAnotherTip(): void;
  isChoosing: boolean;
  refreshAiTip(): void;
  isRefreshing: boolean;
}

export function useTipRequests(isTipDone: boolean): TipRequests {
  const { t } = useTranslation();
  const { chooseAnotherLocalTip, requestAnotherAiTip } = useActions();
  const showSnackbar = useSnackbar();
  const [chooseLocalTip] = useTask(chooseAnotherLocalTip);

  function showAiFailure(): void {
    showSnackbar({
      text: t('tip.aiFailed'),
      action: { label: t('tip.useLocal'), onPress: chooseLocalTip },
    });
  }

  const [chooseAnotherTip, isChoosing] = useTask(async () => {
    const outcome = await requestAnotherAiTip();
    if (outcome === 'unavailable') {
      await chooseAnotherLocalTip();
    } else if (outcome === 'failed') {
      showAiFailure();
    }
  });

  const [refreshAiTip, isRefreshing] = useTask(async () => {
    if (!isTipDone && (await requestAnotherAiTip()) !== 'received') {
      showAiFailure();
    }
  });

  return { chooseAnotherTip, isChoosing, refreshAiTip, isRefreshing };
}
