import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { RELAY_PATHS } from '@api/relayContract';

import { createChats, SAMPLE_REPLY } from '../../dev/sampleData/rows';
import { CHAT_RESPONSE } from '../FakeRelayServer';
import { allowAi, renderApp } from '../renderApp';
import { openNewChat, openSavedChat, sendMessage, waitForReplyCount } from '../support/journeys';
import { doublePressButton, enterText, openTab, pressButton } from '../support/userActions';

const MESSAGE = "She said she's fine but went to bed";

describe('the Wingman tab', () => {
  it.each([
    ['a Premium', true],
    ['a free', false],
  ])('is locked and makes no request for %s user who declined AI', async (_plan, isPremium) => {
    const phone = await renderApp({ isPremium, profile: { aiConsent: 'declined' } });

    await openTab('Wingman');
    await phone.waitForNetworkIdle();

    expect(screen.getByText('Wingman is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete all data' })).toBeEnabled();
    expect(phone.relay.requests).toEqual([]);
  });

  it('puts an example prompt into the input of a new chat', async () => {
    await renderApp(allowAi());
    await openTab('Wingman');

    await pressButton('We argued and I want to make up');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('We argued and I want to make up');
  });

  it('keeps saved chats readable without an input after Premium expires', async () => {
    await renderApp({ profile: { aiConsent: 'granted' }, tables: createChats([[MESSAGE]]) });
    await openTab('Wingman');
    expect(screen.getByText('Premium has ended')).toBeOnTheScreen();

    await pressButton(MESSAGE);

    expect(screen.getByText(SAMPLE_REPLY.approach)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('deletes only the confirmed chat, also after Premium expires', async () => {
    const tables = createChats([[MESSAGE], ['We argued']]);
    await renderApp({ profile: { aiConsent: 'granted' }, tables });
    await openSavedChat(MESSAGE);

    await pressButton('Chat options');
    await pressButton('Delete chat');
    await pressButton('Delete chat');

    expect(screen.getByText('We argued')).toBeOnTheScreen();
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});

describe('a new chat', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp(allowAi());
    await openNewChat();
  });

  it('answers with an approach and a line that Copy puts on the clipboard', async () => {
    await sendMessage(MESSAGE);
    await pressButton('Copy');

    expect(screen.getByText('Suggested approach')).toBeOnTheScreen();
    expect(screen.getByText(CHAT_RESPONSE.approach)).toBeOnTheScreen();
    expect(screen.getByText('You could say')).toBeOnTheScreen();
    expect(screen.getByText(`“${CHAT_RESPONSE.sayLine}”`)).toBeOnTheScreen();
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    expect(phone.services.clipboard.text).toBe(CHAT_RESPONSE.sayLine);
  });

  it('announces the reply to a screen reader', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await sendMessage(MESSAGE);
    await phone.waitForNetworkIdle();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(CHAT_RESPONSE.approach),
    );
  });

  it('shows a typing indicator and disables Send until the reply arrives', async () => {
    phone.relay.holdReplies();
    await sendMessage(MESSAGE);
    await enterText('Message', 'And then?');
    expect(screen.getByText('Wingman is thinking…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();

    await phone.releaseReplies();

    expect(screen.queryByText('Wingman is thinking…')).toBeNull();
    expect(screen.getByLabelText('Send')).toBeEnabled();
  });

  it('is listed under its first message after a restart', async () => {
    await sendMessage(MESSAGE);
    await waitForReplyCount(1);

    await phone.restartApp();
    await openSavedChat(MESSAGE);

    expect(screen.getByText(CHAT_RESPONSE.approach)).toBeOnTheScreen();
  });

  it('is not listed without a message', async () => {
    await pressButton('Back');

    expect(screen.getByText('Not sure what to say?')).toBeOnTheScreen();
  });

  it('makes one request after a double tap on Send', async () => {
    await enterText('Message', MESSAGE);

    await doublePressButton('Send');
    await phone.waitForNetworkIdle();

    expect(phone.relay.getRequests(RELAY_PATHS.chat)).toHaveLength(1);
  });

  it('disables Send for a blank message', async () => {
    await enterText('Message', ' \n ');

    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('shows a counter only near 1,000 characters', async () => {
    await enterText('Message', 'a'.repeat(500));
    expect(screen.queryByText('500 / 1000')).toBeNull();

    await enterText('Message', 'a'.repeat(1000));

    expect(screen.getByText('1000 / 1000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeEnabled();
  });

  it('rejects 1,001 characters and names the limit', async () => {
    await enterText('Message', 'a'.repeat(1001));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 1000 characters or fewer.');
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('keeps the draft when the discard question is cancelled', async () => {
    await enterText('Message', MESSAGE);

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  it('closes when the discard question is confirmed', async () => {
    await enterText('Message', MESSAGE);

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Not sure what to say?')).toBeOnTheScreen();
  });

  it('opens "Get help" from its menu while offline', async () => {
    phone.setOnline(false);

    await pressButton('Chat options');
    await pressButton('Get help');

    expect(screen.getByText('Call emergency services if')).toBeOnTheScreen();
    expect(screen.getByText('Talk to a doctor if')).toBeOnTheScreen();
    expect(screen.getByText('Call an abuse helpline if')).toBeOnTheScreen();
  });
});

describe('Report', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp(allowAi({ tables: createChats([[MESSAGE]]) }));
    await openSavedChat(MESSAGE);
    await pressButton('Report');
  });

  it('sends only the text of the reply, after saying so', async () => {
    expect(screen.getByText(/This sends the text of this reply/)).toBeOnTheScreen();

    await pressButton('Send report');

    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
    const [request] = phone.relay.getRequests(RELAY_PATHS.report);
    expect(request.body).toEqual({ text: `${SAMPLE_REPLY.approach}\n${SAMPLE_REPLY.sayLine}` });
  });

  it('says when the report could not be sent', async () => {
    phone.relay.refuseWithStatus(502);

    await pressButton('Send report');

    expect(await screen.findByText(/Couldn’t send the report/)).toBeOnTheScreen();
  });
});
