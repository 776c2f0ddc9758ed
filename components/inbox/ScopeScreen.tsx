import { type PropsWithChildren, type ComponentProps } from 'react';

import { SelectionHeader } from '../selection/SelectionHeader';
import { Screen } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { InboxList } from './InboxList';

type ScopeScreenProps = ComponentProps<typeof InboxList> & { title: string };

/** A bucket's or a tag's list. `children` are the top bar's actions. */
export function ScopeScreen({
  title,
  children,
  ...listProps
}: PropsWithChildren<ScopeScreenProps>) {
  return (
    <Screen>
      <SelectionHeader>
        <TopBar title={title}>{children}</TopBar>
      </SelectionHeader>
      <InboxList {...listProps} />
    </Screen>
  );
}
