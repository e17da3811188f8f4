import moment from 'moment';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, Card, ChipGroup, Text } from '@components/ui';
import { toCalendarDate, toClockTime } from '@domain/calendarDate';

import type { FakeServices } from '../createFakeServices';
import { OptionChips } from './OptionChips';

const TIME_UNITS = ['minute', 'day', 'week'] as const;

export function PhoneControls({
  appLifecycle,
  clock,
  deviceLock,
  links,
  networkMonitor,
}: FakeServices): ReactElement {
  const { now } = useStore(clock.state);
  const { isOnline } = useStore(networkMonitor.state);
  const { result } = useStore(deviceLock.state);
  const { openedUrl } = useStore(links.state);

  function resumeAppAt(instant: Date): void {
    appLifecycle.runInBackground(() => clock.setNow(instant));
  }

  return (
    <Card>
      <Text variant="label">Leave the app and come back at</Text>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={`${toCalendarDate(now)}T${toClockTime(now)}`}
        onChange={({ target }) => target.value && resumeAppAt(new Date(target.value))}
      />
      <ChipGroup>
        {TIME_UNITS.map((unit) => (
          <Button
            key={unit}
            label={`+1 ${unit}`}
            variant="tinted"
            isCompact
            onPress={() => resumeAppAt(moment(now).add(1, unit).toDate())}
          />
        ))}
      </ChipGroup>
      <OptionChips
        label="Network"
        options={['online', 'offline']}
        selectedOption={isOnline ? 'online' : 'offline'}
        onSelect={(option) => networkMonitor.state.setState({ isOnline: option === 'online' })}
      />
      <OptionChips
        label="Unlock prompt"
        options={['succeeded', 'failed', 'unavailable']}
        selectedOption={result}
        onSelect={(option) => deviceLock.state.setState({ result: option })}
      />
      {openedUrl !== null && <Text variant="caption">{`A phone would open ${openedUrl}`}</Text>}
    </Card>
  );
}
