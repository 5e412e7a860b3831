export interface TextLimit {
  min: number;
  max: number;
}

/** Limits in Unicode code points, which is how the server counts them. */
export const TEXT_LIMITS = {
  displayName: { min: 2, max: 30 },
  runName: { min: 1, max: 60 },
  spotName: { min: 1, max: 60 },
  feedback: { min: 1, max: 2000 },
} satisfies Record<string, TextLimit>;

export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function isWithinLimit(text: string, limit: TextLimit): boolean {
  const characterCount = countCharacters(text);
  return characterCount >= limit.min && characterCount <= limit.max;
}
