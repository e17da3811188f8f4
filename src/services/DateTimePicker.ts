import type { ComponentType } from 'react';

export interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A BCP 47 tag. Android's dialog follows the phone's language instead. */
  language: string;
  is24Hour: boolean;
  colorScheme: 'light' | 'dark';
  /** A dialog calls it once, on confirmation. An inline picker calls it on every change. */
  onChange(value: Date): void;
}

/** Android shows a system dialog. iOS supplies a view, which the app puts in a bottom sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(options: PickerOptions): void; closeDialog(): void }
  | { presentation: 'inline'; InlinePicker: ComponentType<PickerOptions> };
