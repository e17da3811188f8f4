export interface DeviceLocale {
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  /** Returns the first day of the week in the phone's region: 0 is Sunday, 1 is Monday. */
  getFirstDayOfWeek(): number;
}
