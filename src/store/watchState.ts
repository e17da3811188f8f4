import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@services/Unsubscribe';

import type { StoreState, StateStore } from './storeState';

/** Calls `listener` now, and again whenever the selected value changes by shallow comparison. */
export function watchState<Value>(
  store: StateStore,
  selectValue: (state: StoreState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (!shallow(value, nextValue)) {
      value = nextValue;
      listener(value);
    }
  });
  listener(value);
  return unsubscribe;
}

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
