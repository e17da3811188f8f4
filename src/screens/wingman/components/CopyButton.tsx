import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui';
import { CheckIcon, CopyIcon } from '@components/ui/icons';
import { useDependencies } from '@context/DependenciesContext';
import { useAnnouncement } from '@hooks/useAnnouncement';

const CONFIRMATION_DURATION_MS = 3000;

export function CopyButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  // The state is the text and not a flag, because the list recycles the button for other replies.
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;
  useAnnouncement(isCopied ? t('wingman.copied') : null);

  useEffect(() => {
    if (copiedText === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setCopiedText(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [copiedText]);

  function copyText(): void {
    clipboard.setText(text);
    setCopiedText(text);
  }

  return (
    <Button
      label={isCopied ? t('wingman.copied') : t('wingman.copy')}
      icon={isCopied ? CheckIcon : CopyIcon}
      variant="outlined"
      isCompact
      onPress={copyText}
    />
  );
}
