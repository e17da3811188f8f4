import type { ReactElement } from 'react';

import { Chip, ChipGroup, Text } from '@components/ui';
import { capitalizeText } from '@domain/text';

interface OptionChipsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect(option: Option): void;
}

export function OptionChips<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: OptionChipsProps<Option>): ReactElement {
  return (
    <>
      <Text variant="label">{label}</Text>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={capitalizeText(option)}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
