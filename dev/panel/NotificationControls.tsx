import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card, Text, Touchable } from '@components/ui';
import { toCalendarDate, toClockTime } from '@domain/calendarDate';
import type { ScheduledNotification } from '@domain/notificationSchedule';

import type { FakeServices } from '../createFakeServices';
import { OptionChips } from './OptionChips';

export function NotificationControls({ appLifecycle, notifier }: FakeServices): ReactElement {
  const { status, scheduled, delivered } = useStore(notifier.state);

  function renderNotification({ id, date, title, body }: ScheduledNotification): ReactElement {
    return (
      <Touchable key={id} onPress={() => notifier.pressNotification()}>
        <Text variant="captionStrong">{`${toCalendarDate(date)} ${toClockTime(date)} · ${title}`}</Text>
        <Text variant="caption">{body}</Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <OptionChips
        label="Notification permission"
        options={['undetermined', 'granted', 'denied']}
        selectedOption={status}
        onSelect={(option) =>
          appLifecycle.runInBackground(() => notifier.state.setState({ status: option }))
        }
      />
      {delivered.length > 0 && <Text variant="label">Last delivered</Text>}
      {delivered.slice(-1).map(renderNotification)}
      <Text variant="label">{`Scheduled: ${scheduled.length}`}</Text>
      {scheduled.map(renderNotification)}
    </Card>
  );
}
