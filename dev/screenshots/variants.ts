export interface ScreenshotVariant {
  name: string;
  size: { width: number; height: number };
  insets: { top: number; bottom: number };
  /** Labels of the options to select in Settings. */
  settings: string[];
  fontScale: number;
}

const LARGE_PHONE = { size: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };
const SMALL_PHONE = { size: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

export const SCREENSHOT_VARIANTS: ScreenshotVariant[] = [
  { name: 'large-dark', ...LARGE_PHONE, settings: ['Dark', 'Metric'], fontScale: 1 },
  { name: 'large-light', ...LARGE_PHONE, settings: ['Light', 'Standard'], fontScale: 1 },
  { name: 'small-light', ...SMALL_PHONE, settings: ['Light', 'Standard'], fontScale: 1 },
  { name: 'small-dark-scaled', ...SMALL_PHONE, settings: ['Dark', 'Metric'], fontScale: 1.3 },
];
