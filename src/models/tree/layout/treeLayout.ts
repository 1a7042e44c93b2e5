import type { FamilyGraph } from '@domain/tree/family-graph';
import { findGenerations } from '../generations';
import { assignColumns } from './columnPositions';
import { createConnectors, type Connector } from './connectors';
import { COLUMN_PITCH, NODE_HEIGHT, NODE_WIDTH, ROW_PITCH, type Point } from './geometry';
import { orderRows } from './rowOrder';

const MIN_UNLINKED_COLUMN_COUNT = 3;

export interface TreeLayout {
  /** The centre of each person's card, in reading order. */
  centres: Map<string, Point>;
  connectors: Connector[];
  width: number;
  height: number;
}

interface Cell {
  personId: string;
  column: number;
  row: number;
}

function layOutConnectedFamily(graph: FamilyGraph, originId: string): Cell[] {
  const rows = orderRows(graph, findGenerations(graph, originId), originId);
  const columns = assignColumns(graph, rows);
  return rows.flatMap((units, row) =>
    units.flat().map((personId) => ({ personId, column: columns.get(personId) ?? 0, row })),
  );
}

function countCells(cells: Iterable<Cell>, axis: 'column' | 'row'): number {
  return [...cells].reduce((count, cell) => Math.max(count, cell[axis] + 1), 0);
}

/** Lays out the viewer's family by generation. People not linked to it follow in rows below. */
export function layOutTree(graph: FamilyGraph, viewerId: string): TreeLayout {
  const cells = new Map(
    layOutConnectedFamily(graph, viewerId).map((cell) => [cell.personId, cell]),
  );
  const maxColumnCount = Math.max(countCells(cells.values(), 'column'), MIN_UNLINKED_COLUMN_COUNT);

  let cursor = { column: 0, row: countCells(cells.values(), 'row') };
  for (const personId of graph.people.keys()) {
    if (cells.has(personId)) continue;
    const family = layOutConnectedFamily(graph, personId);
    const columnCount = countCells(family, 'column');
    if (cursor.column + columnCount > maxColumnCount) {
      cursor = { column: 0, row: countCells(cells.values(), 'row') };
    }
    for (const cell of family) {
      const [column, row] = [cursor.column + cell.column, cursor.row + cell.row];
      cells.set(cell.personId, { ...cell, column, row });
    }
    cursor.column += columnCount;
  }

  const centres = new Map(
    [...cells.values()].map(({ personId, column, row }) => [
      personId,
      {
        x: Math.round(column * COLUMN_PITCH) + NODE_WIDTH / 2,
        y: row * ROW_PITCH + NODE_HEIGHT / 2,
      },
    ]),
  );
  return {
    centres,
    connectors: createConnectors(graph, centres),
    width: (countCells(cells.values(), 'column') - 1) * COLUMN_PITCH + NODE_WIDTH,
    height: (countCells(cells.values(), 'row') - 1) * ROW_PITCH + NODE_HEIGHT,
  };
}
