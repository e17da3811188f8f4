import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { LOCALES } from '@i18n/languages';

import { createFavourite } from '../../dev/sampleData/rows';
import { TIP_RESPONSE } from '../FakeRelayServer';
import { allowAi, createPhone, renderApp } from '../renderApp';
import {
  advanceToTipContaining,
  getTipText,
  logPeriodStart,
  openSetting,
} from '../support/journeys';
import { openTab, pressButton, pullToRefresh, selectOption } from '../support/userActions';

function findTemplate(text) {
  return LOCALES.en.tips.find((template) => template.text === text);
}

async function switchToSpanish() {
  await openSetting('Language');
  await selectOption('Español');
  await openTab(LOCALES.es.ui.tab.today);
}

/** Renders Today with the automatic AI request received and its reply held. */
async function renderWithHeldTip() {
  const phone = await createPhone(allowAi());
  phone.relay.holdReplies();
  await phone.launchApp();
  await phone.waitForRequestCount(1);
  return phone;
}

describe('the local tip', () => {
  it('is an action of the current zone with its reason', async () => {
    await renderApp({ now: '2026-06-26T09:00' });

    const template = findTemplate(getTipText());
    expect(template.zone).toBe('pms');
    expect(screen.getByText(template.reason)).toBeOnTheScreen();
  });

  it('includes "hot tea" when a drink template is chosen in the Period zone', async () => {
    const phone = await renderApp({
      now: '2026-06-01T09:00',
      tables: { favourites: [createFavourite('hot tea', 'drink')] },
    });

    await advanceToTipContaining(phone, 'hot tea');

    const template = findTemplate(getTipText().replace('hot tea', '{favourite}'));
    expect(template).toMatchObject({ zone: 'period', category: 'drink' });
  });

  it('is selected again when its favourite is deleted', async () => {
    const phone = await renderApp({ tables: { favourites: [createFavourite('ramen', 'food')] } });
    await advanceToTipContaining(phone, 'ramen');

    await pressButton('Favourites');
    await pressButton('ramen');
    await pressButton('Delete');
    await pressButton('Back');

    expect(getTipText()).not.toContain('ramen');
  });

  it('is replaced by "Another idea" for the rest of the day', async () => {
    const phone = await renderApp();
    const automaticTip = getTipText();

    await pressButton('Another idea');
    const chosenTip = getTipText();
    await phone.restartApp();

    expect(chosenTip).not.toBe(automaticTip);
    expect(getTipText()).toBe(chosenTip);
  });
});

describe('"Mark as done"', () => {
  it('holds after a restart', async () => {
    const phone = await renderApp();

    await pressButton('Mark as done');
    await phone.restartApp();

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderApp();
    await pressButton('Mark as done');

    await pressButton('Undo');

    expect(screen.getByText('Mark as done')).toBeOnTheScreen();
    expect(screen.queryByText('Recent actions')).toBeNull();
  });

  it('lists the action with its date under Recent actions on a later day', async () => {
    const phone = await renderApp({ now: '2026-06-04T09:00' });
    const tipText = getTipText();
    await pressButton('Mark as done');

    await phone.resumeApp('2026-06-05T09:00');
    await pressButton('Recent actions');

    expect(screen.getByText(tipText)).toBeOnTheScreen();
    expect(screen.getByText('4 Jun · Period')).toBeOnTheScreen();
  });
});

describe('a received AI tip', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp(allowAi({ now: '2026-06-04T09:00' }));
  });

  it('is labelled and has the bundled reason of its zone', () => {
    expect(getTipText()).toBe(TIP_RESPONSE.text);
    expect(screen.getByText('AI tip')).toBeOnTheScreen();
    expect(screen.getByText(LOCALES.en.ui.zone.period.reason)).toBeOnTheScreen();
  });

  it('is not requested again on the same date', async () => {
    await phone.resumeApp('2026-06-04T18:00');
    await phone.restartApp();
    await phone.waitForNetworkIdle();

    expect(phone.relay.requests).toHaveLength(1);
    expect(getTipText()).toBe(TIP_RESPONSE.text);
  });

  it.each([
    ['on the next date', () => phone.resumeApp('2026-06-05T09:00')],
    ['by pull to refresh', () => pullToRefresh()],
    ['by "Another idea"', () => pressButton('Another idea')],
  ])('is replaced with a new AI tip %s', async (_description, requestTip) => {
    phone.relay.replyWithJson({ text: 'Fold the laundry.' });

    await requestTip();

    expect(await screen.findByText('Fold the laundry.')).toBeOnTheScreen();
  });

  it('stays when pull to refresh fails', async () => {
    phone.relay.refuseWithStatus(502);

    await pullToRefresh();

    expect(await screen.findByText('Couldn’t get a personal tip just now.')).toBeOnTheScreen();
    expect(getTipText()).toBe(TIP_RESPONSE.text);
  });

  it('is replaced with a local tip by "Another idea" while offline', async () => {
    phone.setOnline(false);

    await pressButton('Another idea');

    expect(findTemplate(getTipText())).toMatchObject({ zone: 'period' });
    expect(screen.queryByText('AI tip')).toBeNull();
  });

  it('yields to the local tip after a change of language', async () => {
    await switchToSpanish();

    expect(LOCALES.es.tips.map(({ text }) => text)).toContain(getTipText());
  });
});

describe('the automatic AI request', () => {
  it('shows the local tip until the reply arrives', async () => {
    const phone = await renderWithHeldTip();
    expect(findTemplate(getTipText())).toMatchObject({ zone: 'period' });

    await phone.releaseReplies();

    expect(getTipText()).toBe(TIP_RESPONSE.text);
  });

  it('is not made without Premium', async () => {
    const phone = await renderApp({ profile: { aiConsent: 'granted' } });

    expect(phone.relay.requests).toEqual([]);
    expect(screen.UNSAFE_queryByType(RefreshControl)).toBeNull();
  });

  it.each([
    ['the phone is offline', (phone) => phone.setOnline(false)],
    ['the relay answers 429', (phone) => phone.relay.refuseWithStatus(429)],
    ['the reply is invalid', (phone) => phone.relay.replyWithInvalidJson()],
  ])('leaves the local tip without an error when %s', async (_description, causeFailure) => {
    const phone = await createPhone(allowAi());
    causeFailure(phone);

    await phone.launchApp();
    await phone.waitForNetworkIdle();

    expect(findTemplate(getTipText())).toMatchObject({ zone: 'period' });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not replace a tip that was marked as done', async () => {
    const phone = await renderWithHeldTip();
    const localTip = getTipText();

    await pressButton('Mark as done');
    await phone.releaseReplies();

    expect(getTipText()).toBe(localTip);
  });

  it('does not replace a local tip that the user chose', async () => {
    const phone = await renderWithHeldTip();
    phone.setOnline(false);
    await pressButton('Another idea');
    const chosenTip = getTipText();

    await phone.releaseReplies();

    expect(getTipText()).toBe(chosenTip);
  });

  it.each([
    ['date', (phone) => phone.setTime('2026-06-05T00:00')],
    ['zone', (phone) => logPeriodStart(phone, '2026-05-27')],
    ['language', () => switchToSpanish()],
  ])('discards a reply for an earlier %s', async (_description, changeContext) => {
    const phone = await renderWithHeldTip();
    phone.setOnline(false);

    await changeContext(phone);
    await phone.releaseReplies();

    expect(getTipText()).not.toBe(TIP_RESPONSE.text);
  });
});
