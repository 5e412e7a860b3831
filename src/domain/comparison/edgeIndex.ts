import { bisector } from 'd3-array';
import Flatbush from 'flatbush';

import { MATCH_RADIUS_M } from './candidates';
import type { Vertex } from './vertices';
import type { PlanarPoint } from '../geo';

/** Consecutive edges lie together, so one box for several of them makes a much smaller tree. */
const EDGES_PER_BOX = 4;
/** Bounds the work per search on a route of many laps. It leaves room for 8 passes or more. */
const MAX_BOX_COUNT = 32;

/** Edge `i` joins vertices `i` and `i + 1`. */
export interface EdgeIndex {
  /**
   * The edges that may be within `MATCH_RADIUS_M` of `position`, in route order. When there are too
   * many, those nearest to `preferredOdometerM` along the route are kept.
   */
  findEdges(position: PlanarPoint, preferredOdometerM: number): number[];
}

function buildTree(vertices: readonly Vertex[]): Flatbush {
  const edgeCount = vertices.length - 1;
  const tree = new Flatbush(Math.ceil(edgeCount / EDGES_PER_BOX));
  for (let start = 0; start < edgeCount; start += EDGES_PER_BOX) {
    let { x: minX, y: minY, x: maxX, y: maxY } = vertices[start];
    for (let index = start + 1; index <= Math.min(start + EDGES_PER_BOX, edgeCount); index++) {
      const { x, y } = vertices[index];
      minX = Math.min(minX, x);
      minY = Math.min(minY, y);
      maxX = Math.max(maxX, x);
      maxY = Math.max(maxY, y);
    }
    tree.add(minX, minY, maxX, maxY);
  }
  tree.finish();
  return tree;
}

/** `vertices` must hold at least two vertices. */
export function createEdgeIndex(vertices: readonly Vertex[]): EdgeIndex {
  const tree = buildTree(vertices);
  const bisectOdometer = bisector((box: number) => vertices[box * EDGES_PER_BOX].odometerM).left;

  function findBoxes({ x, y }: PlanarPoint, preferredOdometerM: number): number[] {
    const boxes = tree
      .search(x - MATCH_RADIUS_M, y - MATCH_RADIUS_M, x + MATCH_RADIUS_M, y + MATCH_RADIUS_M)
      .sort((first, second) => first - second);
    if (boxes.length <= MAX_BOX_COUNT) return boxes;

    const centre = bisectOdometer(boxes, preferredOdometerM);
    const start = Math.max(0, Math.min(boxes.length - MAX_BOX_COUNT, centre - MAX_BOX_COUNT / 2));
    return boxes.slice(start, start + MAX_BOX_COUNT);
  }

  return {
    findEdges(position, preferredOdometerM) {
      const edges: number[] = [];
      for (const box of findBoxes(position, preferredOdometerM)) {
        const end = Math.min((box + 1) * EDGES_PER_BOX, vertices.length - 1);
        for (let edge = box * EDGES_PER_BOX; edge < end; edge++) edges.push(edge);
      }
      return edges;
    },
  };
}
