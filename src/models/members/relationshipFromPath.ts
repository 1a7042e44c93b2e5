import { formatKinCode, type PathStep } from '@domain/tree/kin-path';
import {
  getRelationshipPath,
  listSides,
  RELATIONSHIP_KINDS,
  type Relationship,
} from '@domain/tree/relationship';

/** Names a path in the tree as a relationship, or as `relative` where no kind has that path. */
export function getRelationshipFromPath(path: readonly PathStep[] = []): Relationship {
  const kinCode = formatKinCode(path);
  const relationship = RELATIONSHIP_KINDS.flatMap((kind): Relationship[] => {
    const sides = listSides(kind);
    return sides.length > 0 ? sides.map((side) => ({ kind, side })) : [{ kind }];
  }).find((candidate) => formatKinCode(getRelationshipPath(candidate)) === kinCode);

  if (!relationship || path.some(({ isFormer }) => isFormer)) return { kind: 'relative' };
  return { ...relationship, age: path.at(-1)?.age };
}
