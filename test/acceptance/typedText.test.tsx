import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createChats } from '../../dev/sampleData/rows';
import { allowAi, renderApp } from '../renderApp';
import { holdCalls } from '../support/holdCalls';
import { openNewChat, openSavedChat, openSetting, sendMessage } from '../support/journeys';
import { enterText, pressAndroidBack, pressButton } from '../support/userActions';

describe('dismissing a sheet with typed text', () => {
  async function dismissNameSheet() {
    await renderApp();
    await openSetting('Name');
    await enterText('Her first name (optional)', 'Mia');
    await pressButton('Close');
  }

  it('keeps the text when the question is cancelled', async () => {
    await dismissNameSheet();

    await pressButton('Cancel');

    expect(screen.getByDisplayValue('Mia')).toBeVisible();
  });

  it('closes the sheet when the question is confirmed', async () => {
    await dismissNameSheet();

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Language' })).toBeOnTheScreen();
  });
});

describe('a chat with a draft', () => {
  it('closes when it is deleted', async () => {
    await renderApp(allowAi({ tables: createChats([['We argued']]) }));
    await openSavedChat('We argued');
    await enterText('Message', 'And then');

    await pressButton('Chat options');
    await pressButton('Delete chat');
    await pressButton('Delete chat');

    expect(screen.getByText('Not sure what to say?')).toBeOnTheScreen();
  });

  it('keeps the draft when Premium expires and is renewed', async () => {
    const phone = await renderApp(allowAi());
    await openNewChat();
    await enterText('Message', 'We argued');

    await act(async () => phone.services.billing.expireSubscription());
    await act(async () => phone.services.billing.approvePurchase());

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('We argued');
  });

  it('keeps text that is typed while the previous message is being stored', async () => {
    const phone = await renderApp(allowAi());
    await openNewChat();
    const releaseWrites = holdCalls(phone.services.storage, 'setMany');
    await sendMessage('We argued');

    await enterText('Message', 'And then');
    await releaseWrites();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('And then');
  });
});

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    it('does not discard typed text behind the app lock', async () => {
      const phone = await renderApp({ profile: { appLockEnabled: true } });
      await openSetting('Name');
      await enterText('Her first name (optional)', 'Maya');
      phone.services.deviceLock.state.setState({ result: 'failed' });
      await phone.resumeApp('2026-06-04T10:00');

      await pressAndroidBack();
      phone.services.deviceLock.state.setState({ result: 'succeeded' });
      await pressButton('Unlock');

      expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
    });
  });
}
