import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setSnapshotHidden(isHidden: boolean): void;
}

/** Null on iOS: codegen skips a module whose name ends in 'Android' there. */
export default TurboModuleRegistry.get<Spec>('NativeAppSwitcherAndroid');
