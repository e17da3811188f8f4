import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@context/SnackbarContext';

export type TaskState<Args extends unknown[]> = [
  runTask: (...args: Args) => Promise<void>,
  isRunning: boolean,
];

/**
 * Wraps an asynchronous event handler. A call is ignored while an earlier one runs, and a
 * rejection shows `failureText`, which defaults to the message for a failed write.
 */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  failureText?: string,
): TaskState<Args> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // The second tap of a double tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  async function runTask(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } catch {
      showSnackbar({ text: failureText ?? t('common.saveFailed') });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
