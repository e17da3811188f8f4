import type { ReactElement } from 'react';

import { useTheme } from '@context/ThemeContext';
import type { Zone } from '@domain/zone';

import { Card, type CardProps } from './ui/Card';

/** The alpha channel of the gradient's end, in hexadecimal. */
const END_ALPHA = '4D';

/** A card whose background fades from the tint of `zone`. */
export function ZoneSurface({ zone, ...cardProps }: CardProps & { zone: Zone }): ReactElement {
  const { tint } = useTheme().zone[zone];
  return <Card {...cardProps} gradient={[tint, `${tint}${END_ALPHA}`]} />;
}
