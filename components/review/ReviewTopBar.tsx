import type { PropsWithChildren } from 'react';

import { TopBar } from '../ui/TopBar';

export function ReviewTopBar({ children }: PropsWithChildren) {
  return (
    <TopBar title="Weekly review" closeLabel="Close review">
      {children}
    </TopBar>
  );
}
