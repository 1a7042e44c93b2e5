import { Text } from '@src/ui';

interface Props {
  children: string;
}

/** A muted explanation below a card. */
export function Footnote({ children }: Props) {
  return (
    <Text variant="secondary" tone="muted" className="-mt-1 px-3.5">
      {children}
    </Text>
  );
}
