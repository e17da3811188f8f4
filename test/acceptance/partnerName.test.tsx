import { createChats, createFavourite } from '../../dev/sampleData/rows';
import { allowAi, createPhone, renderApp } from '../renderApp';
import { finishSetup, openSavedChat, openSetupStep3, sendMessage } from '../support/journeys';

describe('her name', () => {
  it('is absent from reminders when a favourite contains it', async () => {
    const phone = await renderApp({
      profile: { partnerName: 'Maya' },
      tables: { favourites: [createFavourite('Maya’s lasagne', 'food')] },
    });

    const bodies = (await phone.getScheduledNotifications()).map(({ body }) => body);
    expect(bodies.filter((body) => body.includes('Maya'))).toEqual([]);
  });

  it('is absent from requests when chats outlive an unreadable profile', async () => {
    const tables = { ...createChats([['Maya is tired']]), partnerNames: [{ name: 'Maya' }] };
    const phone = await createPhone(allowAi({ profile: { partnerName: 'Maya' }, tables }));
    phone.services.storage.entries.profile = '{"version":1,"rows":[';
    await phone.launchApp();
    await openSetupStep3(phone);
    await finishSetup('Allow AI tips');

    await openSavedChat('Maya is tired');
    await sendMessage('What now?');
    await phone.waitForNetworkIdle();

    expect(JSON.stringify(phone.relay.requests.at(-1).body)).not.toContain('Maya');
  });
});
