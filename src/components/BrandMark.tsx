import type { ReactElement } from 'react';

import { useTheme } from '@context/ThemeContext';
import { DEFAULT_CYCLE_LENGTHS } from '@domain/cycleLengths';

import { CycleDial } from './CycleDial';
import { HeartHandshakeIcon } from './ui/icons';

export function BrandMark({ size }: { size: number }): ReactElement {
  const theme = useTheme();
  return (
    <CycleDial lengths={DEFAULT_CYCLE_LENGTHS} size={size} strokeWidth={size * 0.09}>
      <HeartHandshakeIcon color={theme.brand.text} size={size * 0.34} strokeWidth={1.8} />
    </CycleDial>
  );
}
