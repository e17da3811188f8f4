import { shallow } from 'zustand/vanilla/shallow';

import { selectAlternativeTip } from '@domain/alternativeTip';
import {
  completedActionSchema,
  getActionKey,
  MAX_COMPLETED_ACTION_COUNT,
} from '@domain/completedAction';
import {
  createDailyTip,
  type DailyTip,
  findStoredTip,
  resolveDailyTip,
  upsertDailyTip,
} from '@domain/dailyTip';

import { getDailyTip, getPartnerData } from '../selectors';
import type { StoreDependencies } from '../StoreDependencies';

export interface TipActions {
  /** Stores the tip that Today shows, so that it holds for the rest of the date. */
  storeDailyTip(): Promise<void>;
  chooseAnotherLocalTip(): Promise<void>;
  setTipDone(tip: DailyTip, isDone: boolean): Promise<void>;
}

const RECENT_TIP_COUNT = 30;

export function createTipActions({ store, database }: StoreDependencies): TipActions {
  return {
    storeDailyTip() {
      return database.writeTables((tables) => {
        const { today } = store.getState();
        const tip = getDailyTip(tables, today);
        if (tip === null || shallow(tip, findStoredTip(tables.dailyTips, today))) {
          return {};
        }
        return { dailyTips: upsertDailyTip(tables.dailyTips, tip) };
      });
    },

    chooseAnotherLocalTip() {
      return database.writeTables((tables) => {
        const partnerData = getPartnerData(tables);
        if (partnerData === null) {
          return {};
        }
        const { today } = store.getState();
        const { templateId, isAiRequested } = resolveDailyTip(partnerData, tables.dailyTips, today);
        const recentTemplateIds = tables.dailyTips
          .filter(({ date }) => date < today)
          .slice(-RECENT_TIP_COUNT)
          .map((row) => row.templateId);
        const localTip = selectAlternativeTip(partnerData, today, templateId, recentTemplateIds);
        const tip = {
          ...createDailyTip(partnerData, today, localTip),
          isChosen: true,
          isAiRequested,
        };
        return { dailyTips: upsertDailyTip(tables.dailyTips, tip) };
      });
    },

    setTipDone(tip, isDone) {
      return database.writeTables(({ completedActions, dailyTips }) => {
        const otherActions = completedActions.filter(
          (action) => getActionKey(action) !== getActionKey(tip),
        );
        if (!isDone) {
          return { completedActions: otherActions };
        }
        const actions = [...otherActions, completedActionSchema.parse(tip)];
        const isAiRequested = dailyTips.some((row) => row.date === tip.date && row.isAiRequested);
        return {
          completedActions: actions.slice(-MAX_COMPLETED_ACTION_COUNT),
          // An AI tip can arrive between the tap and this write. The tip that was tapped stays.
          dailyTips: upsertDailyTip(dailyTips, { ...tip, isAiRequested }),
        };
      });
    },
  };
}
