import type { Dependencies } from '@services/Dependencies';

import { appLifecycle } from './appLifecycle';
import { createBilling } from './billing';
import { getBuildConfiguration } from './buildConfiguration';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { dateTimePicker } from './dateTimePicker';
import { deviceLocale } from './deviceLocale';
import { deviceLock } from './deviceLock';
import { DiagonalGradient } from './DiagonalGradient';
import { keyValueStorage } from './keyValueStorage';
import { links } from './links';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifier';
import { systemAppearance } from './systemAppearance';
import { widgetStorage } from './widgetStorage';

export function createNativeDependencies(): Dependencies {
  return {
    configuration: getBuildConfiguration(),
    appLifecycle,
    billing: createBilling(clock),
    clipboard,
    clock,
    dateTimePicker,
    deviceLocale,
    deviceLock,
    LinearGradient: DiagonalGradient,
    links,
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(),
    storage: keyValueStorage,
    systemAppearance,
    widgetStorage,
  };
}
