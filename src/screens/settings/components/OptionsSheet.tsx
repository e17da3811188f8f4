import type { ReactElement } from 'react';

import { ListRow, ListSection, SheetContent } from '@components/ui';
import { CheckIcon } from '@components/ui/icons';
import { useTheme } from '@context/ThemeContext';
import { useSheetTask } from '@hooks/useSheetTask';

interface OptionsSheetProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel(option: Option): string;
  onSelect(option: Option): Promise<void>;
}

export function OptionsSheet<Option extends string>({
  title,
  options,
  selectedOption,
  getLabel,
  onSelect,
}: OptionsSheetProps<Option>): ReactElement {
  const theme = useTheme();
  const [selectOption] = useSheetTask(onSelect);

  return (
    <SheetContent title={title}>
      <ListSection>
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === selectedOption}
            title={getLabel(option)}
            accessory={
              option === selectedOption && <CheckIcon color={theme.brand.text} size={20} />
            }
            onPress={() => selectOption(option)}
          />
        ))}
      </ListSection>
    </SheetContent>
  );
}
