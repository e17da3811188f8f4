import type { Services } from '@services/Dependencies';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBilling } from './FakeBilling';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDeviceLock } from './FakeDeviceLock';
import { FakeLinks } from './FakeLinks';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakeSystemAppearance } from './FakeSystemAppearance';
import { FakeWidgetStorage } from './FakeWidgetStorage';

/** The stand-ins that the preview and the tests share. */
export interface FakeServices extends Omit<Services, 'configuration' | 'deviceLocale' | 'storage'> {
  appLifecycle: FakeAppLifecycle;
  billing: FakeBilling;
  clipboard: FakeClipboard;
  clock: FakeClock;
  deviceLock: FakeDeviceLock;
  links: FakeLinks;
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
  systemAppearance: FakeSystemAppearance;
  widgetStorage: FakeWidgetStorage;
}

export function createFakeServices(now: Date): FakeServices {
  const clock = new FakeClock(now);
  return {
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBilling(clock),
    clipboard: new FakeClipboard(),
    clock,
    deviceLock: new FakeDeviceLock(),
    links: new FakeLinks(),
    networkMonitor: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(clock),
    systemAppearance: new FakeSystemAppearance(),
    widgetStorage: new FakeWidgetStorage(),
  };
}
