import { screen } from '@testing-library/react-native';

import { RELAY_PATHS } from '@api/relayContract';

import { createChats } from '../../dev/sampleData/rows';
import { CHAT_RESPONSE } from '../FakeRelayServer';
import { allowAi, renderApp } from '../renderApp';
import { openNewChat, openSavedChat, sendMessage, waitForReplyCount } from '../support/journeys';
import { doublePressButton, pressButton } from '../support/userActions';

const MESSAGE = "She said she's fine but went to bed";

describe('a message that gets no reply', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp(allowAi());
    await openNewChat();
  });

  it('is stored as failed in airplane mode and succeeds on Retry after reconnecting', async () => {
    phone.setOnline(false);
    await sendMessage(MESSAGE);
    expect(await screen.findByText('Not sent. You’re offline.')).toBeOnTheScreen();
    expect(phone.getStoredRows('chatMessages')).toMatchObject([{ status: 'failed' }]);

    phone.setOnline(true);
    await pressButton('Retry');
    await waitForReplyCount(1);

    expect(phone.getStoredRows('chatMessages')).toMatchObject([
      { role: 'user', body: MESSAGE, status: 'sent' },
      { role: 'assistant', ...CHAT_RESPONSE },
    ]);
  });

  it.each([
    ['a dropped connection', (relay) => relay.goOffline(), /Couldn’t reach Wingman/],
    ['status 504', (relay) => relay.refuseWithStatus(504), /It took too long/],
    ['status 429', (relay) => relay.refuseWithStatus(429), /Wingman is busy/],
    ['status 502', (relay) => relay.refuseWithStatus(502), /Wingman is busy/],
    ['invalid JSON', (relay) => relay.replyWithInvalidJson(), /didn’t come through/],
    [
      'a missing field',
      (relay) => relay.replyWithJson({ approach: 'Ask.' }),
      /didn’t come through/,
    ],
  ])('shows the cause and Retry after %s', async (_description, causeFailure, expectedCause) => {
    causeFailure(phone.relay);

    await sendMessage(MESSAGE);

    expect(await screen.findByText(expectedCause)).toBeOnTheScreen();
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  it('offers no Retry after a refusal by the model', async () => {
    phone.relay.refuseWithStatus(422);

    await sendMessage(MESSAGE);

    expect(await screen.findByText('Wingman can’t help with that one.')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('offers Restore after status 401', async () => {
    phone.relay.refuseWithStatus(401);
    await sendMessage(MESSAGE);
    expect(await screen.findByText('Your subscription couldn’t be verified.')).toBeOnTheScreen();

    await pressButton('Restore');

    expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  });

  it('has failed at the next launch when the app ended during the request', async () => {
    phone.relay.holdReplies();
    await sendMessage(MESSAGE);

    await phone.restartApp();
    await openSavedChat(MESSAGE);

    expect(screen.getByText('No reply. The chat was interrupted.')).toBeOnTheScreen();
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  it('is sent once after a double tap on Retry', async () => {
    phone.setOnline(false);
    await sendMessage(MESSAGE);
    phone.setOnline(true);

    await doublePressButton('Retry');
    await phone.waitForNetworkIdle();

    expect(phone.relay.getRequests(RELAY_PATHS.chat)).toHaveLength(1);
  });
});

describe('a message that does not fit into the chat storage', () => {
  let phone;

  beforeEach(async () => {
    const tables = createChats([['Oldest chat', 'a'.repeat(1_497_000)], ['Newest chat']]);
    phone = await renderApp(allowAi({ tables }));
    await openNewChat();
    await sendMessage(MESSAGE);
  });

  it('stays in the input, and no chat is deleted without consent', async () => {
    expect(screen.getByText('Chat storage is full')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
    expect(phone.getStoredRows('chatThreads')).toHaveLength(2);
  });

  it('can be sent after the oldest chat is deleted', async () => {
    await pressButton('Delete oldest chat');
    await pressButton('Send');
    await waitForReplyCount(1);

    const titles = phone.getStoredRows('chatThreads').map(({ title }) => title);
    expect(titles).toEqual(['Newest chat', MESSAGE]);
  });
});
