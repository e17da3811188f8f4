import { createChats } from '../../dev/sampleData/rows';
import { CHAT_RESPONSE } from '../FakeRelayServer';
import { allowAi, renderApp } from '../renderApp';
import {
  addFavourite,
  finishSetup,
  openSavedChat,
  openSetting,
  openSetupStep3,
  renamePartner,
  sendMessage,
  waitForReplyCount,
} from '../support/journeys';
import { openTab, pressButton, pullToRefresh } from '../support/userActions';

describe('the requests of a full Premium journey', () => {
  it('have exactly the specified fields, and no current name, former name or date', async () => {
    const phone = await renderApp({ isFreshInstall: true, now: '2026-06-04T09:00' });
    await openSetupStep3(phone, 'Maya');
    await finishSetup('Allow AI tips');
    await pressButton('Favourites');
    await addFavourite('walks with Maya');
    await pressButton('Back');
    await openTab('Wingman');
    await pressButton('Subscribe');
    await phone.waitForNetworkIdle();
    await pressButton('New chat');
    await sendMessage('MAYA started on 1 June');
    await waitForReplyCount(1);
    await pressButton('Report');
    await pressButton('Send report');
    await pressButton('Back');
    await renamePartner('Zoë');
    await openSavedChat('MAYA started on 1 June');
    await sendMessage('Zoe is away until 2026-06-09');
    await waitForReplyCount(2);
    await pressButton('Back');
    await openTab('Today');
    await pullToRefresh();
    await phone.waitForNetworkIdle();

    const [{ installId }] = phone.getStoredRows('profile');
    const tipBody = { language: 'en', zone: 'period', cycleDay: 4, favourites: ['walks with she'] };
    const replyText = `${CHAT_RESPONSE.approach}\n${CHAT_RESPONSE.sayLine}`;
    const messages = [
      { role: 'user', body: 'she started on [date]' },
      { role: 'assistant', body: replyText },
      { role: 'user', body: 'she is away until [date]' },
    ];
    expect(phone.relay.requests.map(({ path, body }) => [path, body])).toEqual([
      ['/v1/tip', tipBody],
      ['/v1/chat', { ...tipBody, installId, messages: messages.slice(0, 1) }],
      ['/v1/report', { text: replyText }],
      ['/v1/chat', { ...tipBody, installId, messages }],
      ['/v1/tip', tipBody],
    ]);
    expect(JSON.stringify(phone.relay.requests)).not.toMatch(/maya|zo[eë]|2026-0|jun/i);
    expect(fetch).toHaveBeenCalledTimes(phone.relay.requests.length);
  });

  it('do not exist when consent is declined', async () => {
    const phone = await renderApp({ isFreshInstall: true, now: '2026-06-04T09:00' });
    await openSetupStep3(phone, 'Maya');
    await finishSetup('No thanks');
    await openSetting('Go Premium');
    await pressButton('Subscribe');
    await pressButton('Done');
    await openTab('Wingman');
    await openTab('Today');
    await pressButton('Favourites');
    await addFavourite('tulips');
    await pressButton('Back');
    await pressButton('Another idea');
    await phone.resumeApp('2026-06-05T09:00');
    await phone.restartApp();
    await phone.waitForNetworkIdle();

    expect(phone.relay.requests).toEqual([]);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('a relay request', () => {
  it('carries the proof of purchase in its Authorization header', async () => {
    const phone = await renderApp(allowAi());

    expect(phone.relay.requests).toMatchObject([
      { headers: { authorization: 'Bearer fake-purchase-proof' } },
    ]);
  });

  it('names the selected language', async () => {
    const phone = await renderApp(allowAi({ profile: { language: 'pt-BR' } }));

    expect(phone.relay.requests).toMatchObject([{ body: { language: 'pt-BR' } }]);
  });

  it('has the cycle position of Today after "Not yet"', async () => {
    const phone = await renderApp(allowAi({ now: '2026-07-01T09:00' }));

    await pressButton('Not yet');
    await pullToRefresh();
    await phone.waitForNetworkIdle();

    expect(phone.relay.requests.at(-1).body).toMatchObject({ zone: 'pms', cycleDay: 31 });
  });

  it('contains only the last 20 messages of a thread', async () => {
    const bodies = Array.from({ length: 12 }, (_, index) => `Question ${index}`);
    const phone = await renderApp(allowAi({ tables: createChats([bodies]) }));
    await openSavedChat('Question 0');

    await sendMessage('Last question');
    await phone.waitForNetworkIdle();

    const { messages } = phone.relay.requests.at(-1).body;
    const userBodies = messages.filter(({ role }) => role === 'user').map(({ body }) => body);
    expect(messages).toHaveLength(20);
    expect(userBodies).toEqual([...bodies.slice(3), 'Last question']);
  });
});
