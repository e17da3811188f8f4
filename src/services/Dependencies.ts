import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { DeviceLock } from './DeviceLock';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinearGradient } from './LinearGradient';
import type { Links } from './Links';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { SystemAppearance } from './SystemAppearance';
import type { WidgetStorage } from './WidgetStorage';

export interface BuildConfiguration {
  relayUrl: string;
  aiProviderName: string;
}

/** The dependencies that need no renderer. */
export interface Services {
  configuration: BuildConfiguration;
  appLifecycle: AppLifecycle;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  deviceLocale: DeviceLocale;
  deviceLock: DeviceLock;
  links: Links;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  storage: KeyValueStorage;
  systemAppearance: SystemAppearance;
  widgetStorage: WidgetStorage;
}

/** Everything that an entry point passes to `App`. */
export interface Dependencies extends Services {
  dateTimePicker: DateTimePicker;
  LinearGradient: LinearGradient;
}
