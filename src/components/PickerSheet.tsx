import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '@context/SheetContext';
import type { PickerOptions } from '@services/DateTimePicker';

import { Button } from './ui/Button';
import { SheetContent } from './ui/SheetContent';

interface PickerSheetProps {
  title: string;
  options: PickerOptions;
  InlinePicker: ComponentType<PickerOptions>;
}

/** Holds an inline picker's value until the user confirms it. */
export function PickerSheet({ title, options, InlinePicker }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const [value, setValue] = useState(options.value);

  function confirmValue(): void {
    closeSheet();
    options.onChange(value);
  }

  return (
    <SheetContent title={title}>
      <InlinePicker {...options} value={value} onChange={setValue} />
      <Button label={t('common.done')} onPress={confirmValue} />
    </SheetContent>
  );
}
