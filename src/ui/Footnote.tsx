import type { ReactNode } from 'react';

import { Text } from './Text';

interface Props {
  children: ReactNode;
}

/** A muted explanation below a card. */
export function Footnote({ children }: Props) {
  return (
    <Text variant="secondary" tone="muted" className="-mt-1 px-1">
      {children}
    </Text>
  );
}
