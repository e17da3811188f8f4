import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '@context/ThemeContext';
import { DEFAULT_CYCLE_LENGTHS } from '@domain/cycleLengths';

import { CycleDial } from './CycleDial';
import { HeartHandshakeIcon } from './ui/icons';

interface BrandMarkProps {
  size: number;
  /** Replaces the icon in the ring. */
  children?: ReactNode;
}

export function BrandMark({ size, children }: BrandMarkProps): ReactElement {
  const theme = useTheme();
  return (
    <CycleDial lengths={DEFAULT_CYCLE_LENGTHS} size={size} strokeWidth={size * 0.09}>
      {children ?? (
        <HeartHandshakeIcon color={theme.brand.text} size={size * 0.34} strokeWidth={1.8} />
      )}
    </CycleDial>
  );
}
