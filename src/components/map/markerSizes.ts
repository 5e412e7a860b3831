/**
 * Side of each square marker image, in points. Its transparent margin enlarges the touch target,
 * but also takes the taps of markers below it, so on a route only the lowest marker has the full 44.
 */
export const MARKER_SIZES = {
  pin: 32,
  start: 44,
  finish: 32,
  rider: 32,
  otherRider: 32,
  corner: 32,
  spot: 44,
};
