import * as z from 'zod';

import { calendarDateSchema } from '@domain/calendarDate';
import { profileSchema, toPartnerName } from '@domain/profile';

import type { FakeServices } from '../createFakeServices';
import { MemoryStorage } from '../MemoryStorage';
import { createPeriodStart, createProfile, toStorageEntries } from '../sampleData/rows';

const querySchema = z.object({
  anchorDate: calendarDateSchema,
  cycleLength: z.coerce.number().optional(),
  periodLength: z.coerce.number().optional(),
  partnerName: z.string().transform(toPartnerName).optional(),
  language: profileSchema.shape.language.optional(),
  aiConsent: profileSchema.shape.aiConsent.optional(),
  premium: z.stringbool().optional(),
});

/** Returns a storage with the profile of `query`. Throws a ZodError for an invalid parameter. */
export function seedFromQuery(
  query: URLSearchParams,
  { billing, clock, notifier }: FakeServices,
): MemoryStorage {
  const { anchorDate, premium, ...profileFields } = querySchema.parse(Object.fromEntries(query));
  if (premium) {
    billing.startSubscription();
  }
  notifier.state.setState({ status: 'granted' });

  return new MemoryStorage(
    toStorageEntries({
      profile: [profileSchema.parse(createProfile(profileFields))],
      periodStarts: [createPeriodStart(anchorDate)],
      entitlement: [{ ...billing.readEntitlement(), checkedAt: clock.getNow().toISOString() }],
    }),
  );
}
