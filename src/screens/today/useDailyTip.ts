import { useTranslation } from 'react-i18next';

import { useStoreState } from '@context/AppStoreContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { isTipDone } from '@domain/completedAction';
import { type DailyTip, resolveDailyTip, resolveLocalTip } from '@domain/dailyTip';
import { useToday } from '@hooks/useToday';

export interface DailyTipView {
  tip: DailyTip;
  reason: string;
  isDone: boolean;
}

/** Derives the tip during render, so Today never waits for a write or a request. */
export function useDailyTip(): DailyTipView {
  const { t } = useTranslation();
  const today = useToday();
  const partnerData = usePartnerData();
  const dailyTips = useStoreState((state) => state.tables.dailyTips);
  const completedActions = useStoreState((state) => state.tables.completedActions);

  const tip = resolveDailyTip(partnerData, dailyTips, today);
  const reason =
    tip.source === 'ai'
      ? t(`zone.${tip.zone}.reason`)
      : resolveLocalTip(partnerData, dailyTips, today).template.reason;
  return { tip, reason, isDone: isTipDone(completedActions, tip) };
}
