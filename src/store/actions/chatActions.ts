import type { RelayResult } from '@api/relayClient';
import { type ChatResponse, MAX_REDACTED_MESSAGE_LENGTH } from '@api/relayContract';
import {
  type ChatMessage,
  createMissingThreads,
  getContextMessages,
  getMessageText,
  upsertThread,
} from '@domain/chat';
import { MAX_TABLE_BYTE_COUNT } from '@domain/limits';
import { normalizeText } from '@domain/text';

import { ignoreError } from '../ignoreError';
import { TableSizeError } from '../persistence/tableFormat';
import type { Tables } from '../persistence/tables';
import { selectLanguage } from '../selectors';
import type { StoreDependencies } from '../StoreDependencies';
import { createRowMetadata } from './createRowMetadata';
import { callRelay } from './relayAccess';

/** `discarded`: the message was deleted or answered before this call took effect. */
type SendOutcome = 'saved' | 'awaitingReply' | 'storageFull' | 'discarded';

/** Sending resolves once the message is stored. The reply or the failure arrives in the state. */
export interface ChatActions {
  loadChats(): Promise<void>;
  sendMessage(threadId: string, typedText: string): Promise<SendOutcome>;
  retryMessage(message: ChatMessage): Promise<SendOutcome>;
  deleteThreads(threadIds: string[]): Promise<void>;
  /** Resolves to true if the relay accepted the report. */
  reportReply(reply: ChatMessage): Promise<boolean>;
}

/** A new message must leave this much of the table free, so that replies in flight still fit. */
const REPLY_RESERVE_BYTE_COUNT = 20_000;

/** Returns the tables with `message` last, replacing any row with its id. */
function appendMessage(
  tables: Tables,
  message: ChatMessage,
): Pick<Tables, 'chatThreads' | 'chatMessages'> {
  return {
    chatThreads: upsertThread(tables.chatThreads, message),
    chatMessages: [...tables.chatMessages.filter(({ id }) => id !== message.id), message],
  };
}

export function createChatActions(dependencies: StoreDependencies): ChatActions {
  const { services, store, database } = dependencies;

  function setInFlightMessageId(threadId: string, messageId: string | undefined): void {
    store.setState(({ inFlightMessageIds }) => ({
      inFlightMessageIds: { ...inFlightMessageIds, [threadId]: messageId },
    }));
  }

  function requestReply(
    message: ChatMessage,
    signal: AbortSignal,
  ): Promise<RelayResult<ChatResponse>> {
    const contextMessages = getContextMessages(store.getState().tables.chatMessages, message);
    return callRelay(dependencies, ({ client, installId, sharedFields, redactText }) => {
      const messages = contextMessages.map((row) => ({
        role: row.role,
        body: redactText(getMessageText(row), row.language).slice(0, MAX_REDACTED_MESSAGE_LENGTH),
      }));
      return client.requestReply({ installId, ...sharedFields, messages }, signal);
    });
  }

  function storeResult(message: ChatMessage, result: RelayResult<ChatResponse>): Promise<void> {
    return database.writeTables((tables) => {
      if (!tables.chatMessages.some(({ id }) => id === message.id)) {
        return {};
      }
      if (!result.ok) {
        return appendMessage(tables, { ...message, status: 'failed', failureCause: result.cause });
      }
      const sentTables = { ...tables, ...appendMessage(tables, { ...message, status: 'sent' }) };
      return appendMessage(sentTables, {
        ...createRowMetadata(services.clock),
        ...result.data,
        threadId: message.threadId,
        role: 'assistant',
        body: '',
        status: 'sent',
      });
    });
  }

  async function submitMessage(
    message: ChatMessage,
    getChanges: (tables: Tables) => Partial<Tables>,
  ): Promise<SendOutcome> {
    if (store.getState().inFlightMessageIds[message.threadId] !== undefined) {
      return 'awaitingReply';
    }
    const signal = database.getDeletionSignal();
    setInFlightMessageId(message.threadId, message.id);
    try {
      await database.writeTables(getChanges, MAX_TABLE_BYTE_COUNT - REPLY_RESERVE_BYTE_COUNT);
    } catch (error) {
      setInFlightMessageId(message.threadId, undefined);
      if (error instanceof TableSizeError) {
        return 'storageFull';
      }
      throw error;
    }
    if (!store.getState().tables.chatMessages.includes(message)) {
      setInFlightMessageId(message.threadId, undefined);
      return 'discarded';
    }

    requestReply(message, signal)
      .then((result) => storeResult(message, result))
      // After a failed write the message stays pending, which the thread shows as failed.
      .catch(ignoreError)
      .finally(() => setInFlightMessageId(message.threadId, undefined));
    return 'saved';
  }

  return {
    async loadChats() {
      await database.loadGroup('chat');
      const { chatThreads, chatMessages } = store.getState().tables;
      const missingThreads = createMissingThreads(chatThreads, chatMessages);
      if (missingThreads.length > 0) {
        database.setTables({ chatThreads: [...missingThreads, ...chatThreads] });
      }
    },

    sendMessage(threadId, typedText) {
      const message: ChatMessage = {
        ...createRowMetadata(services.clock),
        threadId,
        role: 'user',
        body: normalizeText(typedText),
        language: selectLanguage(store.getState()),
        approach: null,
        sayLine: null,
        status: 'pending',
      };
      return submitMessage(message, (tables) => appendMessage(tables, message));
    },

    retryMessage(failedMessage) {
      const message: ChatMessage = {
        ...failedMessage,
        status: 'pending',
        failureCause: undefined,
        createdAt: services.clock.getNow().toISOString(),
      };
      return submitMessage(message, (tables) => {
        const isUnanswered = tables.chatMessages.some(
          ({ id, status }) => id === message.id && status !== 'sent',
        );
        return isUnanswered ? appendMessage(tables, message) : {};
      });
    },

    deleteThreads(threadIds) {
      return database.writeTables(({ chatThreads, chatMessages }) => ({
        chatThreads: chatThreads.filter(({ id }) => !threadIds.includes(id)),
        chatMessages: chatMessages.filter(({ threadId }) => !threadIds.includes(threadId)),
      }));
    },

    async reportReply(reply) {
      const signal = database.getDeletionSignal();
      const result = await callRelay(dependencies, ({ client, redactText }) =>
        client.sendReport({ text: redactText(getMessageText(reply)) }, signal),
      );
      return result.ok;
    },
  };
}
