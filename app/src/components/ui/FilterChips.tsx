import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import type {ChoiceProps} from './options';

interface FilterChipsProps<Value extends string> extends ChoiceProps<Value> {
  /** The group's accessible name. */
  label: string;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(({value: optionValue, ...chipProps}) => (
        <Chip
          key={optionValue}
          role="radio"
          {...chipProps}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ChipRow>
  );
}
