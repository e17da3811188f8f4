import * as z from 'zod';

import { MAX_CYCLE_DAY } from '@domain/cycleLengths';
import {
  MAX_CONTEXT_MESSAGE_COUNT,
  MAX_FAVOURITE_COUNT,
  MAX_FAVOURITE_LABEL_LENGTH,
  MAX_MESSAGE_LENGTH,
} from '@domain/limits';
import { ZONES } from '@domain/zone';
import { LANGUAGES } from '@i18n/languages';

export const RELAY_PATHS = { chat: '/v1/chat', tip: '/v1/tip', report: '/v1/report' } as const;

export const PREMIUM_PRODUCT_ID = 'app.alongside.premium.yearly';

/** Redaction can triple a text, because a one-character name becomes "she". */
const MAX_REDACTION_GROWTH_FACTOR = 3;
export const MAX_REDACTED_MESSAGE_LENGTH = MAX_REDACTION_GROWTH_FACTOR * MAX_MESSAGE_LENGTH;
export const MAX_REDACTED_LABEL_LENGTH = MAX_REDACTION_GROWTH_FACTOR * MAX_FAVOURITE_LABEL_LENGTH;

/** The app sends `approach + '\n' + sayLine` back as the body of one assistant message. */
const MAX_SAY_LINE_LENGTH = 280;
const MAX_APPROACH_LENGTH = MAX_MESSAGE_LENGTH - '\n'.length - MAX_SAY_LINE_LENGTH;
const MAX_TIP_LENGTH = 240;

/** Returns a schema for non-blank text of at most `maxLength` UTF-16 code units. */
function createReplyTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .refine((text) => text.length <= maxLength, `Expected at most ${maxLength} code units`);
}

export const tipRequestSchema = z.strictObject({
  language: z.enum(LANGUAGES),
  zone: z.enum(ZONES),
  cycleDay: z.int().min(1).max(MAX_CYCLE_DAY),
  favourites: z.array(z.string().min(1).max(MAX_REDACTED_LABEL_LENGTH)).max(MAX_FAVOURITE_COUNT),
});

export const tipResponseSchema = z.object({ text: createReplyTextSchema(MAX_TIP_LENGTH) });

const messageSchema = z.strictObject({
  role: z.enum(['user', 'assistant']),
  body: z.string().min(1).max(MAX_REDACTED_MESSAGE_LENGTH),
});

export const chatRequestSchema = tipRequestSchema.extend({
  installId: z.guid(),
  messages: z
    .array(messageSchema)
    .max(MAX_CONTEXT_MESSAGE_COUNT)
    .refine((messages) => messages.at(-1)?.role === 'user', 'The last role must be "user"'),
});

export const chatResponseSchema = z.object({
  approach: createReplyTextSchema(MAX_APPROACH_LENGTH),
  sayLine: createReplyTextSchema(MAX_SAY_LINE_LENGTH),
});

/** The relay answers a report with status 204 and no body. */
export const reportRequestSchema = z.strictObject({
  text: z.string().min(1).max(MAX_REDACTED_MESSAGE_LENGTH),
});

export type TipRequest = z.infer<typeof tipRequestSchema>;
export type TipResponse = z.infer<typeof tipResponseSchema>;
export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type ChatResponse = z.infer<typeof chatResponseSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
