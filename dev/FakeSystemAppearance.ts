import type { Profile } from '@domain/profile';
import type { SystemAppearance } from '@services/SystemAppearance';

export class FakeSystemAppearance implements SystemAppearance {
  appearance: Profile['appearance'] = 'system';

  setAppearance(appearance: Profile['appearance']): void {
    this.appearance = appearance;
  }
}
