/** Rounds to 2 decimals, about 1 km, so that a lookup does not reveal the rider's position. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}
