import { bisector } from 'd3-array';
import Flatbush from 'flatbush';

import { MATCH_RADIUS_M } from './candidates';
import type { Vertex } from './vertices';
import type { PlanarPoint } from '../geo';

/** Bounds the work per search on a route of many laps. It leaves room for 8 passes or more. */
const MAX_EDGE_COUNT = 96;

/** Edge `i` joins vertices `i` and `i + 1`. */
export interface EdgeIndex {
  /**
   * The edges that may be within `MATCH_RADIUS_M` of `position`, in route order. When there are too
   * many, those nearest to `preferredOdometerM` along the route are kept.
   */
  findEdges(position: PlanarPoint, preferredOdometerM: number): number[];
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
    findEdges({ x, y }, preferredOdometerM) {
      const edges = tree
        .search(x - MATCH_RADIUS_M, y - MATCH_RADIUS_M, x + MATCH_RADIUS_M, y + MATCH_RADIUS_M)
        .sort((first, second) => first - second);
      if (edges.length <= MAX_EDGE_COUNT) return edges;

      const centre = bisectOdometer(edges, preferredOdometerM);
      const lastStart = edges.length - MAX_EDGE_COUNT;
      const start = Math.max(0, Math.min(lastStart, centre - MAX_EDGE_COUNT / 2));
      return edges.slice(start, start + MAX_EDGE_COUNT);
    },
  };
}
