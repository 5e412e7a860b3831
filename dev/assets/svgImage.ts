export const COLORS = {
  navy: '#0D1527',
  slate: '#1A2744',
  contour: '#2D3F63',
  amber: '#F59E0B',
  lightAmber: '#FBBF24',
  green: '#22C55E',
  red: '#F87171',
  blue: '#60A5FA',
  white: '#FFFFFF',
};

/** A square image. `content` is SVG markup whose origin is the image's centre. */
export interface SvgImage {
  /** Relative to the assets directory. */
  path: string;
  sizePx: number;
  viewBoxSize: number;
  content: string;
}

export function formatSvg({ sizePx, viewBoxSize, content }: SvgImage): string {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
}
