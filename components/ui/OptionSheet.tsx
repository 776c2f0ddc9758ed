import { useOverlay } from '@/hooks/stores/overlay-store';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>) {
  return (
    <ListGroup>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          icon={option.icon}
          label={option.label}
          accessory={option.value === value ? <Icon name="check" color="primary" /> : null}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </ListGroup>
  );
}

/** A single choice, which closes the sheet. */
export function OptionSheet<Value>(props: OptionListProps<Value> & { title: string }) {
  const { title, onSelect, ...listProps } = props;
  const { close } = useOverlay();
  return (
    <Sheet title={title}>
      <OptionList
        {...listProps}
        onSelect={(value) => {
          onSelect(value);
          close();
        }}
      />
    </Sheet>
  );
}
