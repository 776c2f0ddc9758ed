import { useOverlay } from '@/hooks/stores/overlay-store';
import { useBackgroundEffect } from '@/hooks/use-app-visibility';

import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** iOS gives an app no way back to the one that shared, so this points to the system's link. */
export function SavedSheet() {
  const { close } = useOverlay();
  useBackgroundEffect(close);
  return (
    <Sheet title="Link saved" footer={<Button label="Stay here" onPress={close} />}>
      <ListGroup>
        <ListRow
          icon="arrow-up-left"
          tone="success"
          label="Back to where you were?"
          description="Tap the app’s name in the top left corner of your screen."
        />
      </ListGroup>
    </Sheet>
  );
}
