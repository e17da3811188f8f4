import type { Unsubscribe } from '@services/Unsubscribe';

import { ignoreError } from '../ignoreError';
import type { StoreState, StateStore } from '../storeState';
import { createTaskQueue } from '../taskQueue';
import { watchState } from '../watchState';

/** A value that derives from the state and is kept outside the app. */
export interface Output<Value> {
  selectInputs(state: StoreState): unknown[];
  buildValue(state: StoreState): Value;
  /** Values that serialize equally are written once. */
  serializeValue(value: Value): string;
  writeValue(value: Value): Promise<void>;
}

/** Writes `output` when its inputs, the date or the lifecycle state change, one write at a time. */
export function syncOutput<Value>(store: StateStore, output: Output<Value>): Unsubscribe {
  const enqueueTask = createTaskQueue();
  let writtenKey: string | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function writeIfChanged(): Promise<void> {
    const value = output.buildValue(store.getState());
    const key = output.serializeValue(value);
    if (key !== writtenKey) {
      // The key stays null if the write fails, so the next foreground writes again.
      writtenKey = null;
      await output.writeValue(value);
      writtenKey = key;
    }
  }

  const unsubscribe = watchState(
    store,
    (state) => [state.today, state.lifecycleState, ...output.selectInputs(state)],
    () => {
      // The timeout lets the screen render first, and merges the changes of one task.
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => enqueueTask(writeIfChanged).catch(ignoreError), 0);
    },
  );
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
