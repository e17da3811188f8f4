import { Linking } from 'react-native';

import { links } from './links';

it('opens a URL', async () => {
  await links.openUrl('https://example.com/terms');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/terms');
});

it("opens the app's system settings", async () => {
  await links.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('reports the URL of a url event', () => {
  const listener = jest.fn();
  links.onOpenUrl(listener);
  const [eventName, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url: 'alongside://today' });
  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith('alongside://today');
});

it('removes its subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = links.onOpenUrl(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
