import type { ReactElement } from 'react';

import { useTheme } from '@context/ThemeContext';
import { useAnnouncement } from '@hooks/useAnnouncement';

import { Text } from './Text';

export function InlineError({ text }: { text: string }): ReactElement {
  const theme = useTheme();
  useAnnouncement(text);
  return (
    <Text variant="secondary" role="alert" color={theme.error.text}>
      {text}
    </Text>
  );
}
