import { COLORS, type SvgImage } from './svgImage';

const VIEW_BOX_SIZE = 100;
/** Android crops an adaptive icon to a circle of 66/108 of its width in the worst case. */
const ADAPTIVE_SCALE = 0.68;

const AMBER_GRADIENT = `
  <linearGradient id="amber" gradientUnits="userSpaceOnUse" x1="-20" y1="-34" x2="20" y2="34">
    <stop stop-color="${COLORS.lightAmber}"/><stop offset="1" stop-color="${COLORS.amber}"/>
  </linearGradient>`;

/** A line that leaves a start ring and descends through two hairpins, within 72 x 72 units. */
export function drawSwitchback(paint: string, scale: number): string {
  return `
    <g transform="scale(${scale}) translate(2.5 1.4)" fill="none" stroke="${paint}"
      stroke-linecap="round">
      <circle cx="-15" cy="-27.5" r="5.75" stroke-width="5"/>
      <path stroke-width="8" d="M-7.6 -26.1 L16.6 -21.6 A7.75 7.75 0 0 1 16.6 -6.4
        L-20.4 0.6 A9.5 9.5 0 0 0 -20.6 19.3 L22 29"/>
    </g>`;
}

function drawHillside(): string {
  const contours = [-52, -36, -20, -4, 12, 28, 44].map(
    (y) => `<path d="M-50 ${y} c18 -5 30 9 50 9 s32 -4 50 5"/>`,
  );
  return `
    <linearGradient id="navy" x2="0.6" y2="1">
      <stop stop-color="${COLORS.slate}"/><stop offset="1" stop-color="${COLORS.navy}"/>
    </linearGradient>
    <rect x="-50" y="-50" width="100" height="100" fill="url(#navy)"/>
    <g fill="none" stroke="${COLORS.contour}" stroke-width="0.5" opacity="0.6">
      ${contours.join('')}
    </g>`;
}

function drawAmberSwitchback(scale: number): string {
  return AMBER_GRADIENT + drawSwitchback('url(#amber)', scale);
}

export const APP_ICONS: SvgImage[] = [
  { path: 'icon.png', sizePx: 1024, content: drawHillside() + drawAmberSwitchback(1) },
  { path: 'adaptive-icon.png', sizePx: 1024, content: drawAmberSwitchback(ADAPTIVE_SCALE) },
  {
    path: 'monochrome-icon.png',
    sizePx: 1024,
    content: drawSwitchback(COLORS.white, ADAPTIVE_SCALE),
  },
  { path: 'splash-icon.png', sizePx: 1024, content: drawAmberSwitchback(1) },
  { path: 'notification-icon.png', sizePx: 96, content: drawSwitchback(COLORS.white, 1.3) },
].map((icon) => ({ ...icon, viewBoxSize: VIEW_BOX_SIZE }));
