import { useOverlay } from '@/hooks/stores/overlay-store';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A single choice, which closes the sheet. */
export function OptionSheet<Value>({ title, options, value, onSelect }: OptionSheetProps<Value>) {
  const { close } = useOverlay();
  return (
    <Sheet title={title}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            label={option.label}
            accessory={option.value === value ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              onSelect(option.value);
              close();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
