import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Button, Text } from '@components/ui';
import { LockIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import { useAndroidBack } from '@hooks/useAndroidBack';

import { SplashScreen } from './SplashScreen';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { authenticateOwner } = useActions();

  function showPrompt(): void {
    authenticateOwner(t('lock.prompt'));
  }
  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => showFirstPrompt(), []);
  useAndroidBack(() => BackHandler.exitApp());

  return (
    <SplashScreen footer={<Button label={t('lock.unlock')} icon={LockIcon} onPress={showPrompt} />}>
      <Text variant="title" role="heading" isCentered>
        {t('lock.title')}
      </Text>
      <Text variant="secondary" isCentered>
        {t('lock.body')}
      </Text>
    </SplashScreen>
  );
}
