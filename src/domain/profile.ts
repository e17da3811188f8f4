import * as z from 'zod';

import { LANGUAGES } from '@i18n/languages';

import { calendarDateSchema } from './calendarDate';
import { areLengthsValid, CYCLE_LENGTH_RANGE, PERIOD_LENGTH_RANGE } from './cycleLengths';
import { MAX_PARTNER_NAME_LENGTH } from './limits';
import { normalizeLine } from './text';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const DEFAULT_NOTIFY_TIME = '08:00';

export const profileSchema = z
  .object({
    id: z.string(),
    partnerName: z.string().nullable(),
    cycleLength: z.int().min(CYCLE_LENGTH_RANGE.min).max(CYCLE_LENGTH_RANGE.max),
    periodLength: z.int().min(PERIOD_LENGTH_RANGE.min).max(PERIOD_LENGTH_RANGE.max),
    overdueConfirmedDate: calendarDateSchema.nullable(),
    /** The value that undoing the latest "Not yet" restores. */
    previousOverdueConfirmedDate: calendarDateSchema.nullable(),
    /** The anchor date at which the user last accepted or dismissed a suggested cycle length. */
    suggestionAnchorDate: calendarDateSchema.nullable(),
    notifyTime: z.iso.time({ precision: z.TimePrecision.Minute }),
    notifyEnabled: z.boolean(),
    hideReminderDetails: z.boolean(),
    appLockEnabled: z.boolean(),
    aiConsent: z.enum(['granted', 'declined']),
    language: z.enum(LANGUAGES),
    appearance: z.enum(APPEARANCES),
    installId: z.string(),
    createdAt: z.string(),
  })
  .refine(areLengthsValid);

export type Profile = z.infer<typeof profileSchema>;
export type AiConsent = Profile['aiConsent'];

export function isPartnerNameTooLong(typedName: string): boolean {
  return normalizeLine(typedName).length > MAX_PARTNER_NAME_LENGTH;
}

/** Returns the stored form of `typedName`: null if it is blank. */
export function toPartnerName(typedName: string): string | null {
  return normalizeLine(typedName) || null;
}

/**
 * Every name that has been stored. Chats and favourites can contain any of them, and can outlive
 * an unreadable profile, so the names have a table of their own.
 */
export const partnerNameSchema = z.object({ name: z.string() });
