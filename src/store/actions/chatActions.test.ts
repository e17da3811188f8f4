import { chatRequestSchema } from '@api/relayContract';
import { getFailureCause } from '@domain/chat';
import { MAX_TABLE_BYTE_COUNT } from '@domain/limits';

import { createChats, createFavourite, createUserMessage } from '../../../dev/sampleData/rows';
import { CHAT_RESPONSE } from '../../../test/FakeRelayServer';
import { failNextCall, INJECTED_ERROR } from '../../../test/faults/injectFaults';
import { createRange } from '../../../test/fixtures/cycles';
import { createPhone, loadStore, restartStore } from '../../../test/startStore';

async function loadChatStore({ profile, tables } = {}) {
  const phone = await createPhone({
    isPremium: true,
    profile: { aiConsent: 'granted', partnerName: 'Maya', ...profile },
    tables,
  });
  const app = await loadStore(phone);
  await app.actions.loadChats();
  return app;
}

async function exchangeMessage(app, text) {
  await app.actions.sendMessage('thread-0', text);
  await app.waitForReplies();
}

function getLastRequestBody(app) {
  return app.phone.relay.requests.at(-1).body;
}

describe('sendMessage', () => {
  it('creates the thread and stores the reply after the message', async () => {
    const app = await loadChatStore();

    await exchangeMessage(app, ' Maya went to bed ');

    expect(app.getTables()).toMatchObject({
      chatThreads: [{ id: 'thread-0', title: 'Maya went to bed' }],
      chatMessages: [
        { role: 'user', body: 'Maya went to bed', status: 'sent' },
        { role: 'assistant', ...CHAT_RESPONSE },
      ],
    });
  });

  it('keeps the replies of concurrent threads apart', async () => {
    const app = await loadChatStore();

    await Promise.all([app.actions.sendMessage('a', 'One'), app.actions.sendMessage('b', 'Two')]);
    await app.waitForReplies();

    const replies = app.getTables().chatMessages.filter(({ role }) => role === 'assistant');
    expect(replies.map(({ threadId }) => threadId).sort()).toEqual(['a', 'b']);
  });

  it('stores the message as failed when the phone is offline', async () => {
    const app = await loadChatStore();
    app.phone.networkMonitor.state.setState({ isOnline: false });

    await exchangeMessage(app, 'Hello');

    expect(app.getTables().chatMessages).toMatchObject([
      { status: 'failed', failureCause: 'offline' },
    ]);
  });

  it('makes no request with consent declined', async () => {
    const app = await loadChatStore({ profile: { aiConsent: 'declined' } });

    await exchangeMessage(app, 'Hello');

    expect(app.phone.relay.requests).toEqual([]);
  });

  it('sends only the second attempt after a failed write', async () => {
    const app = await loadChatStore();
    failNextCall(app.phone.storage, 'setMany');
    await expect(exchangeMessage(app, 'First')).rejects.toBe(INJECTED_ERROR);

    await exchangeMessage(app, 'Second');

    expect(app.phone.relay.requests).toMatchObject([{ body: { messages: [{ body: 'Second' }] } }]);
  });

  it('shows a message that was pending at termination as failed', async () => {
    const app = await loadChatStore();
    app.phone.relay.holdReplies();
    await app.actions.sendMessage('thread-0', 'Hello');

    const { tables, inFlightMessageIds } = (await restartStore(app)).getState();

    const [message] = tables.chatMessages;
    expect(getFailureCause(message, inFlightMessageIds['thread-0'] === message.id)).toBe(
      'interrupted',
    );
  });
});

describe('a chat request', () => {
  it('has exactly the fields of the contract, without the name or a date', async () => {
    const app = await loadChatStore({
      tables: { favourites: [createFavourite('tulips', 'other')] },
    });

    await exchangeMessage(app, 'Maya left on 3 June');

    expect(getLastRequestBody(app)).toEqual({
      installId: app.getTables().profile[0].installId,
      language: 'en',
      zone: 'recovery',
      cycleDay: 10,
      favourites: ['tulips'],
      messages: [{ role: 'user', body: 'she left on [date]' }],
    });
  });

  it('carries the earlier exchange with a follow-up', async () => {
    const app = await loadChatStore();
    await exchangeMessage(app, 'First');

    await exchangeMessage(app, 'Second');

    expect(getLastRequestBody(app).messages).toEqual([
      { role: 'user', body: 'First' },
      { role: 'assistant', body: `${CHAT_RESPONSE.approach}\n${CHAT_RESPONSE.sayLine}` },
      { role: 'user', body: 'Second' },
    ]);
  });

  it('redacts a former name in earlier messages', async () => {
    const app = await loadChatStore();
    await exchangeMessage(app, 'Maya is tired');

    await app.actions.renamePartner('');
    await exchangeMessage(app, 'And now?');

    expect(getLastRequestBody(app).messages[0].body).toBe('she is tired');
  });

  it('redacts a date that was typed before a language change', async () => {
    const app = await loadChatStore({ profile: { language: 'es' } });
    await exchangeMessage(app, 'Empezó el 3 de enero');

    await app.actions.updateProfile({ language: 'en' });
    await exchangeMessage(app, 'And now?');

    expect(getLastRequestBody(app).messages[0].body).toBe('Empezó el [date]');
  });

  it('is valid for the relay at every limit, with a name that redaction triples', async () => {
    const longestText = '美'.repeat(1000);
    const favourites = createRange(1, 200).map(() => createFavourite('美'.repeat(40), 'other'));
    const app = await loadChatStore({
      profile: { partnerName: '美' },
      tables: { favourites, ...createChats([Array(15).fill(longestText)]) },
    });

    await exchangeMessage(app, longestText);

    expect(chatRequestSchema.parse(getLastRequestBody(app)).messages).toHaveLength(20);
  });
});

describe('retryMessage', () => {
  it('reuses the failed message', async () => {
    const app = await loadChatStore();
    app.phone.relay.refuseWithStatus(429);
    await exchangeMessage(app, 'Hello');
    const [failedMessage] = app.getTables().chatMessages;
    app.phone.relay.resetReplies();

    await app.actions.retryMessage(failedMessage);
    await app.waitForReplies();

    expect(app.getTables().chatMessages).toEqual([
      { ...failedMessage, status: 'sent', failureCause: undefined },
      expect.objectContaining(CHAT_RESPONSE),
    ]);
  });
});

describe('a chat table at its size limit', () => {
  // Each character takes three bytes of UTF-8.
  const body = '美'.repeat(MAX_TABLE_BYTE_COUNT / 3 - 1000);
  const tables = { chatMessages: [createUserMessage('large-thread', body)] };

  it('refuses a new message and deletes nothing', async () => {
    const app = await loadChatStore({ tables });

    expect(await app.actions.sendMessage('thread-0', 'Hello')).toBe('storageFull');
    expect(app.getTables().chatMessages.map(({ threadId }) => threadId)).toEqual(['large-thread']);
  });

  it('accepts the message after a thread is deleted', async () => {
    const app = await loadChatStore({ tables });
    await app.actions.sendMessage('thread-0', 'Hello');

    await app.actions.deleteThreads(['large-thread']);

    expect(await app.actions.sendMessage('thread-0', 'Hello')).toBe('saved');
  });
});

describe('reportReply', () => {
  const reply = { role: 'assistant', approach: 'Ask Maya.', sayLine: 'Tea?' };

  it('sends only the redacted text of the reply', async () => {
    const app = await loadChatStore();

    expect(await app.actions.reportReply(reply)).toBe(true);
    expect(getLastRequestBody(app)).toEqual({ text: 'Ask she.\nTea?' });
  });

  it('resolves to false when the relay refuses', async () => {
    const app = await loadChatStore();
    app.phone.relay.refuseWithStatus(500);

    expect(await app.actions.reportReply(reply)).toBe(false);
  });
});
