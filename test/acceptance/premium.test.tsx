import { act, screen } from '@testing-library/react-native';

import { allowAi, createPhone, renderApp } from '../renderApp';
import { holdCalls } from '../support/holdCalls';
import { openSetting } from '../support/journeys';
import { doublePressButton, openTab, pressButton } from '../support/userActions';

function setStoreOutcome(phone, outcome) {
  phone.services.billing.state.setState({ outcome });
}

describe('the Paywall on the Wingman tab', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ profile: { aiConsent: 'granted' } });
  });

  it('lists the benefits, the store price and the renewal terms', async () => {
    await openTab('Wingman');

    for (const text of ['Wingman chat', 'Personal daily tips', 'Widgets', 'Always free']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText('£19.99 a year')).toBeOnTheScreen();
    expect(screen.getByText(/Renews yearly/)).toBeOnTheScreen();
  });

  it('offers no purchase until the price has loaded', async () => {
    const releaseOffer = holdCalls(phone.services.billing, 'getOffer');
    await openTab('Wingman');
    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();

    await releaseOffer();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('loads an unavailable price on Retry', async () => {
    setStoreOutcome(phone, 'error');
    await openTab('Wingman');
    expect(screen.getByText('Couldn’t get the price from the store.')).toBeOnTheScreen();

    setStoreOutcome(phone, 'success');
    await pressButton('Retry');

    expect(screen.getByText('£19.99 a year')).toBeOnTheScreen();
  });

  it('is busy during a purchase and then unlocks Wingman', async () => {
    const releasePurchase = holdCalls(phone.services.billing, 'purchase');
    await openTab('Wingman');

    await pressButton('Subscribe');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
    await releasePurchase();

    expect(screen.getByText('New chat')).toBeOnTheScreen();
  });

  it('starts one purchase after a double tap on Subscribe', async () => {
    const purchaseSpy = jest.spyOn(phone.services.billing, 'purchase');
    await openTab('Wingman');

    await doublePressButton('Subscribe');

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it('shows no error after a cancelled purchase', async () => {
    await openTab('Wingman');
    setStoreOutcome(phone, 'cancel');

    await pressButton('Subscribe');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('shows a pending purchase until the store approves it', async () => {
    await openTab('Wingman');
    setStoreOutcome(phone, 'pending');

    await pressButton('Subscribe');
    expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);
    await act(async () => phone.services.billing.approvePurchase());

    expect(screen.getByText('New chat')).toBeOnTheScreen();
  });

  it('shows a store error and allows another attempt', async () => {
    await openTab('Wingman');
    setStoreOutcome(phone, 'error');

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t complete the purchase/);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it.each([
    ['success', /No subscription was found/],
    ['error', /Couldn’t reach the store/],
  ])(
    'says why nothing was restored when the store outcome is %s',
    async (outcome, expectedText) => {
      await openTab('Wingman');
      setStoreOutcome(phone, outcome);

      await pressButton('Restore');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    },
  );

  it('opens the terms of the store', async () => {
    await openTab('Wingman');

    await pressButton('Terms');

    expect(phone.services.links.state.getState().openedUrl).toBe(phone.services.billing.termsUrl);
  });

  it('opens the Privacy screen, which explains the proof of purchase', async () => {
    await openTab('Wingman');

    await pressButton('Privacy');

    expect(screen.getByText(/checks your proof of purchase/)).toBeOnTheScreen();
  });
});

describe('the subscription settings', () => {
  it('tells a user who declined AI that only widgets would unlock', async () => {
    await renderApp();

    await openSetting('Go Premium');

    expect(screen.getByText(/Premium would unlock only the widgets/)).toBeOnTheScreen();
  });

  it('shows the Premium plan after a purchase', async () => {
    await renderApp();
    await openSetting('Go Premium');

    await pressButton('Subscribe');
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
    await pressButton('Done');

    expect(screen.getByText('Premium')).toBeOnTheScreen();
    expect(screen.queryByText('Go Premium')).toBeNull();
  });

  it('restores a subscription of the store account', async () => {
    const phone = await renderApp();
    phone.services.billing.startSubscription();

    await openSetting('Restore purchases');

    expect(screen.getByText('Premium restored')).toBeOnTheScreen();
    expect(screen.getByText('Premium')).toBeOnTheScreen();
  });

  it('opens the subscription page of the store', async () => {
    const { services } = await renderApp({ isPremium: true });

    await openSetting('Manage subscription');

    expect(services.links.state.getState().openedUrl).toBe(services.billing.manageSubscriptionUrl);
  });
});

describe('the entitlement', () => {
  it('ends when the store reports an expiry while the app is open', async () => {
    const phone = await renderApp(allowAi());
    await openTab('Wingman');

    await act(async () => phone.services.billing.expireSubscription());

    expect(screen.getByText('Subscribe')).toBeOnTheScreen();
  });

  it('holds until expiresAt while the store is unreachable', async () => {
    const phone = await renderApp({ isPremium: true, now: '2026-06-04T09:00' });
    setStoreOutcome(phone, 'error');
    await phone.restartApp();
    await openTab('Settings');

    await phone.setTime('2027-06-04T08:59');
    expect(screen.getByText('Premium')).toBeOnTheScreen();
    await phone.setTime('2027-06-04T09:00');
    expect(screen.getByText('Free')).toBeOnTheScreen();
  });

  it('is not overwritten by a slow check that began before a purchase', async () => {
    const phone = await createPhone({ profile: { aiConsent: 'granted' } });
    const releaseCheck = holdCalls(phone.services.billing, 'getEntitlement');
    await phone.launchApp();
    await openTab('Wingman');
    await pressButton('Subscribe');

    await releaseCheck();

    expect(screen.getByText('New chat')).toBeOnTheScreen();
  });
});
