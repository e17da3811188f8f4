import { createChats, createUserMessage } from '../../dev/sampleData/rows';
import { createRange } from '../../test/fixtures/cycles';
import {
  createMissingThreads,
  createThread,
  getContextMessages,
  getFailureCause,
  getOldestThreadIds,
  upsertThread,
} from './chat';

describe('createThread', () => {
  it.each([
    ['joins the lines of the message', 'She is\n\ntired', 'She is tired'],
    ['keeps 60 characters', 'a'.repeat(60), 'a'.repeat(60)],
    ['truncates 61 characters', 'a'.repeat(61), `${'a'.repeat(60)}…`],
    ['does not split a surrogate pair', `${'a'.repeat(59)}😀b`, `${'a'.repeat(59)}😀…`],
  ])('%s in the title', (_, body, title) => {
    expect(createThread(createUserMessage('thread', body)).title).toBe(title);
  });
});

describe('upsertThread', () => {
  it('moves the thread of a follow-up to the end and keeps its title', () => {
    const { chatThreads } = createChats([['First'], ['Second']]);
    const createdAt = '2026-06-02T10:00:00.000Z';

    expect(
      upsertThread(chatThreads, createUserMessage('thread-0', 'Later', { createdAt })),
    ).toEqual([chatThreads[1], { ...chatThreads[0], updatedAt: createdAt }]);
  });
});

describe('createMissingThreads', () => {
  it('rebuilds only the threads that have no row', () => {
    const { chatThreads, chatMessages } = createChats([['First', 'Later'], ['Second']]);

    expect(createMissingThreads([chatThreads[1]], chatMessages)).toEqual([chatThreads[0]]);
  });
});

describe('getFailureCause', () => {
  it.each([
    [{ status: 'sent' }, false, null],
    [{ status: 'pending' }, true, null],
    [{ status: 'pending' }, false, 'interrupted'],
    [{ status: 'failed', failureCause: 'busy' }, false, 'busy'],
  ])('for %j with isInFlight %s returns %s', (changes, isInFlight, expected) => {
    expect(getFailureCause(createUserMessage('thread', 'Hello', changes), isInFlight)).toBe(
      expected,
    );
  });
});

describe('getContextMessages', () => {
  const newMessage = createUserMessage('thread-0', 'New', { status: 'pending' });

  it('returns the last 20 messages, the new one included', () => {
    const { chatMessages } = createChats([createRange(1, 15).map(String)]);

    expect(getContextMessages([...chatMessages, newMessage], newMessage)).toEqual([
      ...chatMessages.slice(-19),
      newMessage,
    ]);
  });

  it.each([
    ['of another thread', createUserMessage('thread-1', 'Other')],
    ['that failed', createUserMessage('thread-0', 'Failed', { id: 'failed', status: 'failed' })],
  ])('omits a message %s', (_, message) => {
    expect(getContextMessages([message], newMessage)).toEqual([newMessage]);
  });
});

describe('getOldestThreadIds', () => {
  const { chatThreads, chatMessages } = createChats(Array(20).fill(['Hello']));

  it('returns the oldest threads that hold a tenth of the messages', () => {
    expect(getOldestThreadIds(chatThreads, chatMessages, 'new')).toEqual(['thread-0', 'thread-1']);
  });

  it('skips the open thread', () => {
    expect(getOldestThreadIds(chatThreads, chatMessages, 'thread-0')).toEqual([
      'thread-1',
      'thread-2',
    ]);
  });

  it('returns the open thread if there is no other', () => {
    const chats = createChats([['Hello']]);

    expect(getOldestThreadIds(chats.chatThreads, chats.chatMessages, 'thread-0')).toEqual([
      'thread-0',
    ]);
  });
});
