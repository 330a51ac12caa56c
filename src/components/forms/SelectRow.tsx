import { useState } from 'react';

import { Icon, type IconName } from '../Icon';
import { type Option, OptionSheet } from '../OptionSheet';
import { Row } from '../Row';

interface SelectRowProps<Value> {
  label: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the chosen option and opens a sheet with all of them. */
export function SelectRow<Value>({ label, icon, options, value, onChange }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={label}
        leading={icon && <Icon name={icon} />}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
