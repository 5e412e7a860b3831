import { bisector } from 'd3-array';
import Flatbush from 'flatbush';

import type { Vertex } from './route';

/** Bounds the work per base vertex on a route of many laps. It leaves room for 5 to 25 passes. */
const MAX_EDGE_COUNT = 384;

/** Edge `i` joins vertices `i` and `i + 1`. */
export interface EdgeIndex {
  /**
   * The edges that may be within `radiusM` of one of `positions`, in route order. When there are
   * too many, those nearest to `preferredOdometerM` along the route are kept.
   */
  findEdges(positions: readonly Vertex[], radiusM: number, preferredOdometerM: number): Uint32Array;
}

/** `vertices` must hold at least two vertices. */
export function createEdgeIndex(vertices: readonly Vertex[]): EdgeIndex {
  const tree = new Flatbush(vertices.length - 1);
  for (let index = 1; index < vertices.length; index++) {
    const { x: fromX, y: fromY } = vertices[index - 1];
    const { x, y } = vertices[index];
    tree.add(Math.min(fromX, x), Math.min(fromY, y), Math.max(fromX, x), Math.max(fromY, y));
  }
  tree.finish();
  const bisectOdometer = bisector((edge: number) => vertices[edge].odometerM).left;

  return {
    findEdges(positions, radiusM, preferredOdometerM) {
      const xs = positions.map(({ x }) => x);
      const ys = positions.map(({ y }) => y);
      const edges = new Uint32Array(
        tree.search(
          Math.min(...xs) - radiusM,
          Math.min(...ys) - radiusM,
          Math.max(...xs) + radiusM,
          Math.max(...ys) + radiusM,
        ),
      ).sort();
      if (edges.length <= MAX_EDGE_COUNT) return edges;

      const centre = bisectOdometer(edges, preferredOdometerM);
      const lastStart = edges.length - MAX_EDGE_COUNT;
      const start = Math.max(0, Math.min(lastStart, centre - MAX_EDGE_COUNT / 2));
      return edges.subarray(start, start + MAX_EDGE_COUNT);
    },
  };
}
