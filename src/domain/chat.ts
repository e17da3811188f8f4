import * as z from 'zod';

import { LANGUAGES } from '@i18n/languages';

import { MAX_CONTEXT_MESSAGE_COUNT } from './limits';
import { normalizeLine } from './text';

export const chatThreadSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: z.string(),
  updatedAt: z.iso.datetime(),
});

const failureCauseSchema = z.enum([
  'offline',
  'unreachable',
  'timeout',
  'busy',
  'invalidReply',
  'refused',
  'unauthorized',
  'interrupted',
]);

export const chatMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  role: z.enum(['user', 'assistant']),
  /** The user's text. Empty in an assistant message, whose text is `approach` and `sayLine`. */
  body: z.string(),
  /** The app's language when `body` was typed. Redaction needs it after a language change. */
  language: z.enum(LANGUAGES).optional(),
  approach: z.string().nullable(),
  sayLine: z.string().nullable(),
  status: z.enum(['sent', 'pending', 'failed']),
  failureCause: failureCauseSchema.optional(),
  createdAt: z.iso.datetime(),
});

export type ChatThread = z.infer<typeof chatThreadSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type FailureCause = z.infer<typeof failureCauseSchema>;

const MAX_TITLE_LENGTH = 60;
/** The share of all messages that deleting the oldest threads removes, at least. */
const CLEANUP_MESSAGE_SHARE = 0.1;

export function createThread({ threadId, body, createdAt }: ChatMessage): ChatThread {
  const characters = Array.from(normalizeLine(body));
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? '…' : '';
  const title = characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd() + ellipsis;
  return { id: threadId, title, createdAt, updatedAt: createdAt };
}

/** Returns `threads` with the thread of `message` last, so the table stays in order of use. */
export function upsertThread(threads: ChatThread[], message: ChatMessage): ChatThread[] {
  const thread = threads.find(({ id }) => id === message.threadId) ?? createThread(message);
  const otherThreads = threads.filter(({ id }) => id !== message.threadId);
  return [...otherThreads, { ...thread, updatedAt: message.createdAt }];
}

/** Returns a thread for each group of `messages` whose row is absent from `threads`. */
export function createMissingThreads(threads: ChatThread[], messages: ChatMessage[]): ChatThread[] {
  const knownIds = new Set(threads.map(({ id }) => id));
  const missingThreads: ChatThread[] = [];
  for (const message of messages) {
    if (!knownIds.has(message.threadId)) {
      knownIds.add(message.threadId);
      missingThreads.push(createThread({ ...message, body: getMessageText(message) }));
    }
  }
  return missingThreads;
}

export function getMessageText({ role, body, approach, sayLine }: ChatMessage): string {
  return role === 'user' ? body : `${approach}\n${sayLine}`;
}

/** A pending message without a request in flight has failed: the app ended or a write failed. */
export function getFailureCause(message: ChatMessage, isInFlight: boolean): FailureCause | null {
  if (message.status === 'sent' || isInFlight) {
    return null;
  }
  return message.failureCause ?? 'interrupted';
}

/** Returns the request context: the thread's last delivered messages, then `newMessage`. */
export function getContextMessages(
  messages: ChatMessage[],
  newMessage: ChatMessage,
): ChatMessage[] {
  const deliveredMessages = messages.filter(
    ({ threadId, status }) => threadId === newMessage.threadId && status === 'sent',
  );
  return [...deliveredMessages, newMessage].slice(-MAX_CONTEXT_MESSAGE_COUNT);
}

/** Returns the oldest threads to delete for space: the open one only if it is alone. */
export function getOldestThreadIds(
  threads: ChatThread[],
  messages: ChatMessage[],
  openThreadId: string,
): string[] {
  const messageCounts = new Map<string, number>();
  for (const { threadId } of messages) {
    messageCounts.set(threadId, (messageCounts.get(threadId) ?? 0) + 1);
  }
  const otherThreadIds = threads.map(({ id }) => id).filter((id) => id !== openThreadId);
  const oldestIds: string[] = [];
  let remainingCount = messages.length * CLEANUP_MESSAGE_SHARE;
  for (const id of otherThreadIds) {
    if (remainingCount <= 0) {
      break;
    }
    oldestIds.push(id);
    remainingCount -= messageCounts.get(id) ?? 0;
  }
  return oldestIds.length > 0 ? oldestIds : [openThreadId];
}
