import type { Profile } from '@domain/profile';

export interface SystemAppearance {
  /** Applies the app's setting to what the system draws for it, such as dialogs. */
  setAppearance(appearance: Profile['appearance']): void;
}
