import uuid from 'react-native-uuid';

import type { CalendarDate } from '@domain/calendarDate';
import type { CycleLengths } from '@domain/cycleLengths';
import { mergeStart } from '@domain/periodStart';
import { getPartnerNames, type Profile, profileSchema, toPartnerName } from '@domain/profile';

import type { StoreContext } from '../StoreContext';
import { createRowMetadata } from './createRowMetadata';

export interface SetupInput
  extends CycleLengths, Pick<Profile, 'notifyTime' | 'hideReminderDetails' | 'aiConsent'> {
  typedName: string;
  anchorDate: CalendarDate;
}

/** `aiConsent` is absent, because only Setup sets it. */
type ProfileChanges = Partial<
  Pick<
    Profile,
    | 'appearance'
    | 'appLockEnabled'
    | 'hideReminderDetails'
    | 'language'
    | 'notifyEnabled'
    | 'notifyTime'
    | 'suggestionAnchorDate'
  > &
    CycleLengths
>;

export interface ProfileActions {
  completeSetup(input: SetupInput): Promise<void>;
  updateProfile(changes: ProfileChanges): Promise<void>;
  renamePartner(typedName: string): Promise<void>;
  /** Records that the expected period has not started by today. */
  confirmOverdue(): Promise<void>;
  undoOverdueConfirmation(): Promise<void>;
}

export function createProfileActions({ services, store, database }: StoreContext): ProfileActions {
  function writeProfile(getChanges: (profile: Profile) => Partial<Profile>): Promise<void> {
    return database.writeTables(({ profile: [profile] }) =>
      profile ? { profile: [profileSchema.parse({ ...profile, ...getChanges(profile) })] } : {},
    );
  }

  return {
    completeSetup({ typedName, anchorDate, ...settings }) {
      return database.writeTables((tables) => {
        if (tables.profile.length > 0) {
          return {};
        }
        const profile: Profile = {
          ...createRowMetadata(services.clock),
          ...settings,
          partnerName: toPartnerName(typedName),
          formerPartnerNames: [],
          overdueConfirmedDate: null,
          previousOverdueConfirmedDate: null,
          suggestionAnchorDate: null,
          notifyEnabled: true,
          appLockEnabled: false,
          language: store.getState().deviceLanguage,
          appearance: 'system',
          installId: uuid.v4(),
        };
        const anchor = { ...createRowMetadata(services.clock), startDate: anchorDate };
        return {
          profile: [profileSchema.parse(profile)],
          periodStarts: mergeStart(tables.periodStarts, anchor),
        };
      });
    },

    updateProfile(changes) {
      return writeProfile(({ cycleLength }) => {
        const isNewCycleLength = (changes.cycleLength ?? cycleLength) !== cycleLength;
        return isNewCycleLength ? { ...changes, overdueConfirmedDate: null } : changes;
      });
    },

    renamePartner(typedName) {
      const partnerName = toPartnerName(typedName);
      return writeProfile((profile) => ({
        partnerName,
        formerPartnerNames: getPartnerNames(profile).filter((name) => name !== partnerName),
      }));
    },

    confirmOverdue() {
      const { today } = store.getState();
      return writeProfile(({ overdueConfirmedDate }) =>
        overdueConfirmedDate === today
          ? {}
          : { overdueConfirmedDate: today, previousOverdueConfirmedDate: overdueConfirmedDate },
      );
    },

    undoOverdueConfirmation() {
      return writeProfile(({ previousOverdueConfirmedDate }) => ({
        overdueConfirmedDate: previousOverdueConfirmedDate,
        previousOverdueConfirmedDate: null,
      }));
    },
  };
}
