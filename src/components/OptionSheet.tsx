import type { ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
  isDestructive?: boolean;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  /** The selected option. Leave it out for a menu of actions. */
  value?: Value;
  onSelect(value: Value): void;
}

export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>) {
  const isMenu = value === undefined;
  return (
    <Card>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role={isMenu ? 'button' : 'radio'}
          aria-checked={isMenu ? undefined : option.value === value}
          onPress={() => onSelect(option.value)}
        >
          <Row
            title={option.label}
            titleColor={option.isDestructive ? 'error' : undefined}
            detail={option.detail}
            leading={option.leading}
            trailing={option.value === value && <Icon name="checkmark-circle" color="primary" />}
          />
        </Touchable>
      ))}
    </Card>
  );
}

/** A sheet that closes when an option is chosen. */
export function OptionSheet<Value>({
  title,
  onClose,
  onSelect,
  ...listProps
}: OptionListProps<Value> & { title: string; onClose(): void }) {
  function handleSelect(value: Value): void {
    onClose();
    onSelect(value);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
}
