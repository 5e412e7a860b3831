import type { TrackPoint } from '../run';
import type { TrackChange } from './track';

const MAX_VERTEX_COUNT = 500;

/** The live route, sampled evenly in time. Its last vertex follows the rider between samples. */
interface Trace {
  vertices: TrackPoint[];
  /** The minimum time between vertices. It doubles whenever the trace is full. */
  intervalMs: number;
}

/** The interval starts under 1 s, so that timing jitter drops no fix of a 1 Hz receiver. */
export const EMPTY_TRACE: Trace = { vertices: [], intervalMs: 900 };

export function updateTrace(trace: Trace, { keptUntilMs, addedPoints }: TrackChange): Trace {
  const keptCount = trace.vertices.findLastIndex(({ t }) => t <= keptUntilMs) + 1;
  let vertices = trace.vertices.slice(0, keptCount);
  let { intervalMs } = keptCount === 0 ? EMPTY_TRACE : trace;

  for (const point of addedPoints) {
    const count = vertices.length;
    if (count >= 2 && vertices[count - 1].t - vertices[count - 2].t < intervalMs) vertices.pop();
    if (vertices.length === MAX_VERTEX_COUNT) {
      vertices = vertices.filter((_, index) => index % 2 === 0);
      intervalMs *= 2;
    }
    vertices.push(point);
  }
  return { vertices, intervalMs };
}
