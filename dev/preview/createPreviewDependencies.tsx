import type { ReactElement } from 'react';

import type { PickerOptions } from '@services/DateTimePicker';
import type { Dependencies } from '@services/Dependencies';
import type { KeyValueStorage } from '@services/KeyValueStorage';

import type { FakeServices } from '../createFakeServices';
import { browserLocale } from './browserLocale';
import { browserStorage, persistStandIn } from './browserStorage';
import { CssLinearGradient } from './CssLinearGradient';
import { DatePickerStandIn } from './DatePickerStandIn';
import { seedFromQuery } from './seedFromQuery';
import { TimePickerStandIn } from './TimePickerStandIn';

function InlinePicker(options: PickerOptions): ReactElement {
  return options.mode === 'date' ? (
    <DatePickerStandIn {...options} />
  ) : (
    <TimePickerStandIn {...options} />
  );
}

/** A seeded preview runs in memory, so it leaves the data of the plain preview untouched. */
function openStorage(fakes: FakeServices): KeyValueStorage {
  const query = new URLSearchParams(window.location.search);
  if (query.has('anchorDate')) {
    return seedFromQuery(query, fakes);
  }
  persistStandIn('billing', fakes.billing.state, ['outcome', 'expiresAt']);
  persistStandIn('deviceLock', fakes.deviceLock.state, ['result']);
  persistStandIn('notifier', fakes.notifier.state, ['status', 'isExactTimeAllowed']);
  return browserStorage;
}

export function createPreviewDependencies(fakes: FakeServices): Dependencies {
  return {
    ...fakes,
    // The development server forwards /v1 to the relay.
    configuration: {
      relayUrl: window.location.origin,
      aiProviderName: import.meta.env.AI_PROVIDER_NAME ?? 'Example AI',
    },
    clipboard: { setText: (text) => navigator.clipboard.writeText(text) },
    deviceLocale: browserLocale,
    storage: openStorage(fakes),
    dateTimePicker: { presentation: 'inline', InlinePicker },
    LinearGradient: CssLinearGradient,
  };
}
