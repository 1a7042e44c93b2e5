import type { PathStep } from '@domain/tree/kin-path';

/** Returns the single step equivalent to two consecutive steps, if there is one. */
function mergeSteps(first: PathStep, second: PathStep): PathStep | undefined {
  // A half-sibling's parents and siblings are not necessarily the previous person's.
  if (first.isHalf) return undefined;
  if (first.step === 'parent' && second.step === 'child') return { ...second, step: 'sibling' };
  if (first.step === 'sibling' && second.step === 'parent') return second;
  if (first.step === 'child' && second.step === 'sibling' && !second.isHalf) {
    return { step: 'child', gender: second.gender };
  }
  if (first.step === 'sibling' && second.step === 'sibling') {
    return { ...second, age: first.age === second.age ? first.age : undefined };
  }
  return undefined;
}

/** Returns the shortest equivalent path: a father's son is a brother, a sister's mother a mother. */
export function reducePath(path: readonly PathStep[]): PathStep[] {
  return path.reduce(appendStep, []);
}

function appendStep(reducedPath: PathStep[], step: PathStep): PathStep[] {
  const previousStep = reducedPath.at(-1);
  const mergedStep = previousStep && mergeSteps(previousStep, step);
  return mergedStep ? appendStep(reducedPath.slice(0, -1), mergedStep) : [...reducedPath, step];
}
