/** Side of each square marker image, in points. Its transparent margin enlarges the touch target. */
export const MARKER_SIZES = {
  pin: 32,
  start: 32,
  finish: 32,
  rider: 32,
  otherRider: 32,
  corner: 32,
  spot: 44,
};
