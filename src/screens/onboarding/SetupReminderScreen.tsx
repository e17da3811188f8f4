import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, ListSection, SwitchRow, Text } from '@components/ui';
import { BellIcon, EyeOffIcon } from '@components/ui/icons';
import { useActions } from '@context/AppStoreContext';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { usePickers } from '@hooks/usePickers';
import { useTask } from '@hooks/useTask';
import { LIMITED_FONT_SCALE } from '@theme/typography';

import { ConsentCard } from './components/ConsentCard';
import { SetupStep } from './components/SetupStep';
import { useSetupDraft } from './SetupDraftContext';

export function SetupReminderScreen(): ReactElement {
  const { t } = useTranslation();
  const { completeSetup, requestNotificationPermission } = useActions();
  const { formatTime } = useDateFormatter();
  const { pickTime } = usePickers();
  const [draft, updateDraft] = useSetupDraft();
  const { anchorDate, aiConsent } = draft;

  const [finishSetup, isFinishing] = useTask(async () => {
    if (anchorDate !== null && aiConsent !== null) {
      await completeSetup({ ...draft, anchorDate, aiConsent });
      await requestNotificationPermission();
    }
  });

  return (
    <SetupStep
      step={3}
      title={t('setup.finishTitle')}
      footer={
        <>
          {aiConsent === null && (
            <Text variant="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE} isCentered>
              {t('consent.required')}
            </Text>
          )}
          <Button
            label={t('setup.finish')}
            isDisabled={aiConsent === null}
            isBusy={isFinishing}
            onPress={finishSetup}
          />
        </>
      }
    >
      <ListSection>
        <ListRow
          icon={BellIcon}
          title={t('setup.remindAt')}
          value={formatTime(draft.notifyTime)}
          onPress={() =>
            pickTime({
              title: t('setup.remindAt'),
              time: draft.notifyTime,
              onPick: (notifyTime) => updateDraft({ notifyTime }),
            })
          }
        />
        <SwitchRow
          icon={EyeOffIcon}
          title={t('settings.hideDetails')}
          isOn={draft.hideReminderDetails}
          onChange={(hideReminderDetails) => updateDraft({ hideReminderDetails })}
        />
      </ListSection>
      <ConsentCard
        consent={aiConsent}
        onChange={(consent) => updateDraft({ aiConsent: consent })}
      />
    </SetupStep>
  );
}
