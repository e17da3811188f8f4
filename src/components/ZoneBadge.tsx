import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@context/ThemeContext';
import type { Zone } from '@domain/zone';

import { Badge } from './ui/Badge';
import { ZONE_ICONS } from './zoneIcons';

export function ZoneBadge({ zone }: { zone: Zone }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return <Badge label={t(`zone.${zone}.name`)} icon={ZONE_ICONS[zone]} tone={theme.zone[zone]} />;
}
