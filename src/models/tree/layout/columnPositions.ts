import type { FamilyGraph } from '@domain/tree/family-graph';
import { getMean } from './geometry';
import type { Unit } from './rowOrder';

const SWEEP_COUNT = 3;

/** A tree that can fit a phone's width stays as narrow as its fullest row. Others get more room. */
const MAX_COMPACT_ROW_LENGTH = 5;
const WIDE_TREE_FACTOR = 1.5;

/** A unit with no relative in the adjacent row yields to those that have one. */
const UNANCHORED_WEIGHT = 0.001;

interface Target {
  value: number;
  weight: number;
}

/**
 * Isotonic regression by pooling adjacent violators: returns the non-decreasing sequence that is
 * nearest to `targets` in weighted least squares.
 */
function fitNonDecreasing(targets: Target[]): number[] {
  const pools: (Target & { count: number })[] = [];
  for (const target of targets) {
    let pool = { ...target, count: 1 };
    for (let last = pools.at(-1); last && last.value > pool.value; last = pools.at(-1)) {
      pools.pop();
      const weight = last.weight + pool.weight;
      const value = (last.value * last.weight + pool.value * pool.weight) / weight;
      pool = { value, weight, count: last.count + pool.count };
    }
    pools.push(pool);
  }
  return pools.flatMap(({ value, count }) => Array<number>(count).fill(value));
}

/** Returns each person's column, which may be fractional. Children centre under their parents. */
export function assignColumns(graph: FamilyGraph, rows: Unit[][]): Map<string, number> {
  const rowLengths = rows.map((row) => row.flat().length);
  const maxRowLength = Math.max(...rowLengths);
  const columnCount =
    maxRowLength > MAX_COMPACT_ROW_LENGTH ? maxRowLength * WIDE_TREE_FACTOR : maxRowLength;
  const columns = new Map<string, number>();
  const getColumn = (personId: string) => columns.get(personId) ?? 0;
  const getOffsetFromParents = (childId: string) =>
    getColumn(childId) - getMean(graph.listParentIds(childId).map(getColumn));

  const listShiftsToParents = (unit: Unit) =>
    unit.filter((id) => graph.listParentIds(id).length > 0).map((id) => -getOffsetFromParents(id));
  const listShiftsToChildren = (unit: Unit) =>
    unit.flatMap((id) => graph.listChildIds(id)).map(getOffsetFromParents);

  // A person's column is their index in the row plus the free space to their left. Units cannot
  // overlap as long as that free space never decreases from left to right.
  const positionRow = (row: Unit[], listShifts: (unit: Unit) => number[]) => {
    let personCount = 0;
    const targets = row.map((unit) => {
      const freeSpace = getColumn(unit[0] ?? '') - personCount;
      personCount += unit.length;
      const shifts = listShifts(unit);
      return shifts.length > 0
        ? { value: freeSpace + getMean(shifts), weight: 1 }
        : { value: freeSpace, weight: UNANCHORED_WEIGHT };
    });
    let personIndex = 0;
    fitNonDecreasing(targets).forEach((freeSpace, unitIndex) => {
      const boundedSpace = Math.min(Math.max(freeSpace, 0), columnCount - personCount);
      row[unitIndex]?.forEach((id) => columns.set(id, personIndex++ + boundedSpace));
    });
  };

  for (const personIds of rows.map((row) => row.flat())) {
    personIds.forEach((id, index) => columns.set(id, index + (columnCount - personIds.length) / 2));
  }
  const bottomUpRows = [...rows].reverse();
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    bottomUpRows.forEach((row) => positionRow(row, listShiftsToChildren));
    rows.forEach((row) => positionRow(row, listShiftsToParents));
  }
  // The fullest row has the least room to move, so the rows above it follow it.
  const upperRows = rows.slice(0, rowLengths.indexOf(maxRowLength)).reverse();
  upperRows.forEach((row) => positionRow(row, listShiftsToChildren));

  const minColumn = Math.min(...columns.values());
  return new Map([...columns].map(([id, column]) => [id, column - minColumn]));
}
