import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, SwitchRow } from '@components/ui';
import { AlarmClockIcon, BellIcon, BellOffIcon, ClockIcon, EyeOffIcon } from '@components/ui/icons';
import { useActions, useStoreState } from '@context/AppStoreContext';
import { useDependencies } from '@context/DependenciesContext';
import { usePartnerData } from '@context/PartnerDataContext';
import { useTheme } from '@context/ThemeContext';
import { useDateFormatter } from '@hooks/useDateFormatter';
import { usePickers } from '@hooks/usePickers';
import { useTask } from '@hooks/useTask';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const actions = useActions();
  const { links, notifier } = useDependencies();
  const { formatTime } = useDateFormatter();
  const { pickTime } = usePickers();
  const { notifyEnabled, notifyTime, hideReminderDetails } = usePartnerData().profile;
  const permission = useStoreState((state) => state.notificationPermission);
  const [updateProfile] = useTask(actions.updateProfile);
  const [setReminderEnabled] = useTask(async (isEnabled: boolean) => {
    await actions.updateProfile({ notifyEnabled: isEnabled });
    if (isEnabled) {
      await actions.requestNotificationPermission();
    }
  });
  const [openSystemSettings] = useTask(() => links.openSystemSettings(), t('common.linkFailed'));
  const [openExactTimeSettings] = useTask(
    () => notifier.openExactTimeSettings(),
    t('common.linkFailed'),
  );

  return (
    <ListSection title={t('settings.reminderSection')}>
      {permission?.status === 'denied' && (
        <ListRow
          icon={BellOffIcon}
          tone={theme.error}
          title={t('settings.permissionDenied')}
          onPress={openSystemSettings}
        />
      )}
      {notifyEnabled && permission?.status === 'undetermined' && (
        <ListRow
          icon={BellOffIcon}
          tone={theme.premium}
          title={t('settings.permissionUndetermined')}
          onPress={actions.requestNotificationPermission}
        />
      )}
      <SwitchRow
        icon={BellIcon}
        title={t('settings.dailyReminder')}
        isOn={notifyEnabled}
        onChange={setReminderEnabled}
      />
      <ListRow
        icon={ClockIcon}
        title={t('settings.time')}
        value={formatTime(notifyTime)}
        onPress={() =>
          pickTime({
            title: t('setup.remindAt'),
            time: notifyTime,
            onPick: (time) => updateProfile({ notifyTime: time }),
          })
        }
      />
      {notifyEnabled && permission?.status === 'granted' && !permission.isExactTimeAllowed && (
        <ListRow
          icon={AlarmClockIcon}
          title={t('settings.exactTime')}
          subtitle={t('settings.exactTimeBody')}
          onPress={openExactTimeSettings}
        />
      )}
      <SwitchRow
        icon={EyeOffIcon}
        title={t('settings.hideDetails')}
        isOn={hideReminderDetails}
        onChange={(isOn) => updateProfile({ hideReminderDetails: isOn })}
      />
    </ListSection>
  );
}
