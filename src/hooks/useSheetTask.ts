import { useSheet } from '@context/SheetContext';

import { type TaskState, useTask } from './useTask';

/** Like `useTask`, and closes the sheet after a success. After a failure the input stays. */
export function useSheetTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<void> | void,
  failureText?: string,
): TaskState<Args> {
  const { closeSheet } = useSheet();
  return useTask(async (...args: Args) => {
    await task(...args);
    closeSheet();
  }, failureText);
}
