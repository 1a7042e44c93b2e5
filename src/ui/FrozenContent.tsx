import { memo, type ReactNode } from 'react';

interface Props {
  isFrozen: boolean;
  children: ReactNode;
}

/** Keeps its last children while `isFrozen`, so that a closing sheet does not go blank. */
export const FrozenContent = memo(
  function FrozenContent({ children }: Props) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);
