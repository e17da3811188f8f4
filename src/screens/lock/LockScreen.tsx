import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Button, Text } from '@components/ui';
import { LockIcon } from '@components/ui/icons';
import { useActions, useStoreState } from '@context/AppStoreContext';
import { useAndroidBack } from '@hooks/useAndroidBack';

import { SplashScreen } from './SplashScreen';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { authenticateOwner } = useActions();
  const isActive = useStoreState((state) => state.lifecycleState === 'active');
  const hasPrompted = useRef(false);
  const [isPrompting, setIsPrompting] = useState(false);

  async function showPrompt(): Promise<void> {
    hasPrompted.current = true;
    setIsPrompting(true);
    await authenticateOwner(t('lock.prompt'));
    setIsPrompting(false);
  }

  // Android never answers a prompt that is requested in the background.
  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    if (isActive && !hasPrompted.current) {
      showFirstPrompt();
    }
  }, [isActive]);
  useAndroidBack(() => BackHandler.exitApp());

  return (
    <SplashScreen
      footer={
        <Button
          label={t('lock.unlock')}
          icon={LockIcon}
          isBusy={isPrompting}
          onPress={showPrompt}
        />
      }
    >
      <Text variant="title" role="heading" isCentered>
        {t('lock.title')}
      </Text>
      <Text variant="secondary" isCentered>
        {t('lock.body')}
      </Text>
    </SplashScreen>
  );
}
