import {type ReactElement, useState} from 'react';
import {DisclosureField} from './DisclosureField';
import {RadioCards} from './RadioCards';
import {Sheet} from './Sheet';
import type {SelectionProps} from './TabList';

type Props<Value> = SelectionProps<Value> & {label: string};

/** Shows the chosen option, and opens a sheet to choose among many. */
export function SelectField<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <DisclosureField
        label={label}
        text={options.find(option => option.value === value)?.label ?? 'Choose'}
        isExpanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RadioCards
            label={label}
            options={options}
            value={value}
            onChange={selectOption}
          />
        </Sheet>
      )}
    </>
  );
}
