import type { FamilyGraph } from '@domain/tree/family-graph';
import {
  COLUMN_PITCH,
  NODE_HEIGHT,
  NODE_WIDTH,
  ROW_GAP,
  type Point,
  type Rectangle,
} from './geometry';

const PREFERRED_LANE_COUNT = 4;
const CORNER_RADIUS = 10;
const FORMER_MARRIAGE_BREAK = 5;

/** A horizontal or vertical line, or the quarter circle that turns a bar down to a card. */
export interface Connector extends Rectangle {
  shape: 'line' | 'leftCorner' | 'rightCorner';
}

/** A horizontal bar in the gap above a row, with a vertical line to each of its points. */
interface Bar {
  rowTop: number;
  points: Point[];
  left: number;
  right: number;
}

function createLine(start: Point, end: Point): Connector {
  return {
    shape: 'line',
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(start.x - end.x),
    height: Math.abs(start.y - end.y),
  };
}

function createBar(upperPoints: Point[], lowerCentres: Point[]): Bar {
  const lowerPoints = lowerCentres.map(({ x, y }) => ({ x, y: y - NODE_HEIGHT / 2 }));
  const points = [...upperPoints, ...lowerPoints];
  const xs = points.map(({ x }) => x);
  const rowTop = Math.min(...lowerPoints.map(({ y }) => y));
  return { rowTop, points, left: Math.min(...xs), right: Math.max(...xs) };
}

function areAdjacent(first: Point, second: Point): boolean {
  return first.y === second.y && Math.abs(first.x - second.x) <= COLUMN_PITCH + 1;
}

/** The line of a former marriage is broken in the middle. */
function createMarriageLines(first: Point, second: Point, isFormer: boolean): Connector[] {
  const { y } = first;
  const middle = (first.x + second.x) / 2;
  const halfLength = (COLUMN_PITCH - NODE_WIDTH) / 2;
  const innerOffset = isFormer ? FORMER_MARRIAGE_BREAK / 2 : 0;
  return [-1, 1].map((sign) =>
    createLine({ x: middle + sign * innerOffset, y }, { x: middle + sign * halfLength, y }),
  );
}

function drawBar({ points, left, right }: Bar, y: number): Connector[] {
  const connectors: Connector[] = [];
  const size = Math.min(CORNER_RADIUS, (right - left) / 2);
  const span = { left, right };
  for (const point of points) {
    const isAloneAtX = points.every(
      (other) => other === point || Math.abs(other.x - point.x) >= size,
    );
    const isCorner = size > 0 && point.y > y && isAloneAtX && [left, right].includes(point.x);
    connectors.push(createLine({ x: point.x, y: isCorner ? y + size : y }, point));
    if (!isCorner) continue;
    const end = point.x === left ? 'left' : 'right';
    const x = end === 'left' ? left : right - size;
    connectors.push({ shape: `${end}Corner`, x, y, width: size, height: size });
    span[end] += end === 'left' ? size : -size;
  }
  return [...connectors, createLine({ x: span.left, y }, { x: span.right, y })];
}

/** A bar must run below the next one in its direction, or it would cross that one's drop lines. */
function getLanePriority({ points, left }: Bar): number {
  const [firstPoint] = points;
  return firstPoint?.x === left ? left : -left;
}

/** Bars that overlap horizontally take different heights in the gap. Lane 0 is the lowest. */
function drawBarsAboveRow(bars: Bar[]): Connector[] {
  const placedBars: { bar: Bar; lane: number }[] = [];
  for (const bar of [...bars].sort(
    (first, second) => getLanePriority(first) - getLanePriority(second),
  )) {
    const usedLanes = placedBars
      .filter((other) => other.bar.left <= bar.right && other.bar.right >= bar.left)
      .map(({ lane }) => lane);
    let lane = Math.max(-1, ...usedLanes) + 1;
    if (lane >= PREFERRED_LANE_COUNT) lane = 0;
    while (usedLanes.includes(lane)) lane += 1;
    placedBars.push({ bar, lane });
  }
  const laneCount = Math.max(...placedBars.map(({ lane }) => lane)) + 1;
  return placedBars.flatMap(({ bar, lane }) =>
    drawBar(bar, bar.rowTop - (ROW_GAP * (lane + 1)) / (laneCount + 1)),
  );
}

function groupItems<Item, Key>(items: Item[], getKey: (item: Item) => Key): Item[][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  return [...groups.values()];
}

/** Returns the connectors between cards, given each person's card centre. */
export function createConnectors(
  graph: FamilyGraph,
  centres: ReadonlyMap<string, Point>,
): Connector[] {
  const listCentres = (ids: readonly string[]) => ids.flatMap((id) => centres.get(id) ?? []);
  const listAllSpouseIds = (id: string) => [
    ...graph.listSpouseIds(id),
    ...graph.listFormerSpouseIds(id),
  ];
  const marriageLines: Connector[] = [];
  const bars: Bar[] = [];

  for (const [personId, centre] of centres) {
    for (const spouseId of listAllSpouseIds(personId)) {
      const spouseCentre = centres.get(spouseId);
      if (!spouseCentre || spouseId < personId) continue;
      const isFormer = !graph.listSpouseIds(personId).includes(spouseId);
      if (areAdjacent(centre, spouseCentre)) {
        marriageLines.push(...createMarriageLines(centre, spouseCentre, isFormer));
      } else {
        // The offset keeps this bar's ends apart from the lines that come from the parents.
        const ends = [centre, spouseCentre].map(({ x, y }) => ({ x: x + NODE_WIDTH / 4, y }));
        bars.push(createBar([], ends));
      }
    }
    const siblingIds = graph.listLinkedSiblingIds(personId);
    if (siblingIds.length > 0 && siblingIds.every((id) => id > personId)) {
      bars.push(createBar([], listCentres([personId, ...siblingIds])));
    }
  }

  const childIds = [...centres.keys()].filter((id) => graph.listParentIds(id).length > 0);
  for (const siblingIds of groupItems(childIds, (id) =>
    [...graph.listParentIds(id)].sort().join(),
  )) {
    const parentIds = graph.listParentIds(siblingIds[0] ?? '');
    const parentCentres = listCentres(parentIds);
    const [first, second] = parentCentres;
    const areMarried = parentIds.some((id) =>
      listAllSpouseIds(id).some((other) => parentIds.includes(other)),
    );
    const upperPoints =
      first && second && areMarried && areAdjacent(first, second)
        ? [{ x: (first.x + second.x) / 2, y: first.y }]
        : parentCentres.map(({ x, y }) => ({ x, y: y + NODE_HEIGHT / 2 }));
    bars.push(createBar(upperPoints, listCentres(siblingIds)));
  }

  return [...marriageLines, ...groupItems(bars, ({ rowTop }) => rowTop).flatMap(drawBarsAboveRow)];
}
