import type { StoreState, LoadStatus } from '@store/storeState';
import { selectHasAiConsent, selectIsPremium } from '@store/selectors';

type WingmanState = 'locked' | 'paywall' | 'empty' | 'threads' | Exclude<LoadStatus, 'ready'>;

export function selectWingmanState(state: StoreState): WingmanState {
  if (!selectHasAiConsent(state)) {
    return 'locked';
  }
  if (state.loadStatus.chat !== 'ready') {
    return state.loadStatus.chat;
  }
  // Saved chats stay readable after Premium expires.
  if (state.tables.chatThreads.length > 0) {
    return 'threads';
  }
  return selectIsPremium(state) ? 'empty' : 'paywall';
}
