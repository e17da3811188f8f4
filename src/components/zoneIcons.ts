import type { Zone } from '@domain/zone';

import { CloudMoonIcon, DropletIcon, type Icon, LeafIcon, SunriseIcon } from './ui/icons';

export const ZONE_ICONS: Record<Zone, Icon> = {
  period: DropletIcon,
  recovery: SunriseIcon,
  green: LeafIcon,
  pms: CloudMoonIcon,
};
