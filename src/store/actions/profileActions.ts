import uuid from 'react-native-uuid';

import type { CalendarDate } from '@domain/calendarDate';
import type { CycleLengths } from '@domain/cycleLengths';
import { mergeStart } from '@domain/periodStart';
import { type Profile, profileSchema, toPartnerName } from '@domain/profile';

import type { Tables } from '../persistence/tables';
import { getPartnerNames } from '../selectors';
import type { StoreDependencies } from '../StoreDependencies';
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

/** Returns the tables with `newProfile`, and with both its name and the previous one recorded. */
function replaceProfile(tables: Tables, newProfile: Profile): Partial<Tables> {
  const profile = profileSchema.parse(newProfile);
  const names = getPartnerNames({ ...tables, profile: [...tables.profile, profile] });
  return { profile: [profile], partnerNames: names.map((name) => ({ name })) };
}

export function createProfileActions({
  services,
  store,
  database,
}: StoreDependencies): ProfileActions {
  function writeProfile(getChanges: (profile: Profile) => Partial<Profile>): Promise<void> {
    return database.writeTables((tables) => {
      const [profile] = tables.profile;
      return profile ? replaceProfile(tables, { ...profile, ...getChanges(profile) }) : {};
    });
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
          ...replaceProfile(tables, profile),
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
      return writeProfile(() => ({ partnerName: toPartnerName(typedName) }));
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
