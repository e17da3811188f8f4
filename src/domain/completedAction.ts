import type * as z from 'zod';

import { type DailyTip, dailyTipSchema } from './dailyTip';
import { findLocalTip, renderLocalTip, type TipContext } from './tipSelection';

/** A tip that was marked as done. It has its own row because a date's tip can be replaced. */
export const completedActionSchema = dailyTipSchema.pick({
  date: true,
  zone: true,
  text: true,
  source: true,
  templateId: true,
  favouriteId: true,
});

export type CompletedAction = z.infer<typeof completedActionSchema>;

export const MAX_COMPLETED_ACTION_COUNT = 400;

/** Identifies a tip and its completed action. A local tip has one key in every language. */
export function getActionKey({ date, source, templateId, text }: CompletedAction): string {
  return `${date}/${source === 'ai' ? text : templateId}`;
}

export function isTipDone(completedActions: CompletedAction[], tip: DailyTip): boolean {
  return completedActions.some(
    (action) => action.date === tip.date && getActionKey(action) === getActionKey(tip),
  );
}

/** Returns the text of `action`, in the current language where its template still applies. */
export function renderCompletedAction(context: TipContext, action: CompletedAction): string {
  const localTip = action.source === 'local' ? findLocalTip(context, action) : null;
  return localTip ? renderLocalTip(localTip, context.language) : action.text;
}
