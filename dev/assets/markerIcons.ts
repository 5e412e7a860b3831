import { drawSwitchback } from './appIcons';
import { COLORS, type SvgImage } from './svgImage';
import { MARKER_SIZES } from '../../src/components/map/markerSizes';

/** Both platforms scale a bundled @3x image down for a screen of lower density. */
const PIXEL_DENSITY = 3;
const NUMBERED_CORNER_COUNT = 50;

function drawDisc(radius: number, color: string, opacity = 1): string {
  return `<circle r="${radius}" fill="${color}" opacity="${opacity}"/>`;
}

/** The dark outer edge separates the white ring from snow and from the light map. */
function drawRingedDot(radius: number, color: string): string {
  return (
    drawDisc(radius + 3, COLORS.navy, 0.45) +
    drawDisc(radius + 2, COLORS.white) +
    drawDisc(radius, color)
  );
}

function drawRider(color: string): string {
  return drawDisc(16, color, 0.22) + drawRingedDot(6, color);
}

function drawCorner(cornerNumber: number): string {
  const fontSize = cornerNumber < 10 ? 12 : 11;
  return `
    ${drawDisc(11.5, COLORS.navy)}${drawDisc(10, COLORS.white)}
    <text y="0.364em" text-anchor="middle" font-family="Inter" font-size="${fontSize}"
      text-rendering="geometricPrecision" fill="${COLORS.navy}">${cornerNumber}</text>`;
}

function createMarker(name: string, size: number, content: string): SvgImage {
  const path = `markers/${name}@${PIXEL_DENSITY}x.png`;
  return { path, sizePx: size * PIXEL_DENSITY, viewBoxSize: size, content };
}

export const MARKER_ICONS: SvgImage[] = [
  createMarker('pin', MARKER_SIZES.pin, drawDisc(6.5, COLORS.navy) + drawDisc(4.5, COLORS.white)),
  createMarker('start', MARKER_SIZES.start, drawRingedDot(6, COLORS.green)),
  createMarker('finish', MARKER_SIZES.finish, drawRingedDot(6, COLORS.red)),
  createMarker('rider', MARKER_SIZES.rider, drawRider(COLORS.amber)),
  createMarker('other-rider', MARKER_SIZES.otherRider, drawRider(COLORS.blue)),
  createMarker(
    'spot',
    MARKER_SIZES.spot,
    drawRingedDot(13, COLORS.amber) + drawSwitchback(COLORS.navy, 0.24),
  ),
  ...Array.from({ length: NUMBERED_CORNER_COUNT }, (_, index) =>
    createMarker(`corner-${index + 1}`, MARKER_SIZES.corner, drawCorner(index + 1)),
  ),
];
