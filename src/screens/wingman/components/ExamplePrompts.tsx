import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, SectionTitle, Text } from '@components/ui';
import { ArrowUpRightIcon } from '@components/ui/icons';
import { useTheme } from '@context/ThemeContext';

export function ExamplePrompts({ onSelect }: { onSelect(prompt: string): void }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <>
      <SectionTitle>{t('wingman.examplesTitle')}</SectionTitle>
      {t('wingman.examples', { returnObjects: true }).map((prompt) => (
        <ListSection key={prompt}>
          <ListRow
            title={prompt}
            accessory={<ArrowUpRightIcon color={theme.brand.text} size={18} />}
            onPress={() => onSelect(prompt)}
          />
        </ListSection>
      ))}
      <Text variant="caption" isCentered>
        {t('wingman.disclaimer')}
      </Text>
    </>
  );
}
