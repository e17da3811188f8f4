import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `json`, a serialized WidgetSnapshot, and reloads the widgets. */
  writeSnapshot(json: string): Promise<void>;
  /** Removes the snapshot and reloads the widgets. */
  clearSnapshot(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetStorage');
