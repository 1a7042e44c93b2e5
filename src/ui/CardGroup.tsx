import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  /** The rows. A fragment counts as one row; null and false are skipped. */
  children: ReactNode;
  className?: string;
}

/** A card of rows with inset dividers. A virtualized list uses `CardGroupItem` instead. */
export function CardGroup({ children, className }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card isPadded={false} className={className}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
