import { isTipDone } from '@domain/completedAction';
import { type DailyTip, upsertDailyTip } from '@domain/dailyTip';

import type { Tables } from '../persistence/tables';
import { getDailyTip, selectIsAiAllowed } from '../selectors';
import type { StoreDependencies } from '../StoreDependencies';
import { callRelay } from './relayAccess';

/** `unavailable`: consent, Premium or a connection is missing, so no request was made. */
type AiTipOutcome = 'received' | 'failed' | 'unavailable';

export interface AiTipActions {
  /** Makes the automatic request, at most once per date. */
  requestDailyAiTip(): Promise<void>;
  requestAnotherAiTip(): Promise<AiTipOutcome>;
}

/** Returns true if a reply that was requested for `requestedTip` may replace `currentTip`. */
function canReplaceTip(tables: Tables, currentTip: DailyTip, requestedTip: DailyTip): boolean {
  const wasChosenSinceRequest = currentTip.isChosen && currentTip.text !== requestedTip.text;
  return (
    currentTip.date === requestedTip.date &&
    currentTip.zone === requestedTip.zone &&
    currentTip.language === requestedTip.language &&
    !wasChosenSinceRequest &&
    !isTipDone(tables.completedActions, currentTip)
  );
}

export function createAiTipActions(dependencies: StoreDependencies): AiTipActions {
  const { services, store, database } = dependencies;

  async function isAiAvailable(): Promise<boolean> {
    return selectIsAiAllowed(store.getState()) && services.networkMonitor.isOnline();
  }

  async function replaceTip(requestedTip: DailyTip, isChosen: boolean): Promise<AiTipOutcome> {
    const signal = database.getDeletionSignal();
    const result = await callRelay(dependencies, ({ client, sharedFields }) =>
      client.requestTip(sharedFields, signal),
    );
    if (!result.ok || signal.aborted) {
      return 'failed';
    }
    await database.writeTables((tables) => {
      const currentTip = getDailyTip(tables, store.getState().today);
      if (currentTip === null || !canReplaceTip(tables, currentTip, requestedTip)) {
        return {};
      }
      const aiTip: DailyTip = { ...currentTip, text: result.data.text, source: 'ai', isChosen };
      return { dailyTips: upsertDailyTip(tables.dailyTips, aiTip) };
    });
    return 'received';
  }

  /** Records the date's automatic request. Resolves to the tip to replace, or null for none. */
  async function claimDailyRequest(): Promise<DailyTip | null> {
    let claimedTip: DailyTip | null = null;
    await database.writeTables((tables) => {
      const tip = getDailyTip(tables, store.getState().today);
      if (!tip || tip.isAiRequested || tip.isChosen || isTipDone(tables.completedActions, tip)) {
        return {};
      }
      claimedTip = { ...tip, isAiRequested: true };
      return { dailyTips: upsertDailyTip(tables.dailyTips, claimedTip) };
    });
    return claimedTip;
  }

  return {
    async requestDailyAiTip() {
      const tip = (await isAiAvailable()) ? await claimDailyRequest() : null;
      if (tip !== null) {
        await replaceTip(tip, false);
      }
    },

    async requestAnotherAiTip() {
      const { tables, today } = store.getState();
      const tip = getDailyTip(tables, today);
      return tip !== null && (await isAiAvailable()) ? replaceTip(tip, true) : 'unavailable';
    },
  };
}
