import type { TextLimit } from '../limits';

const ISO_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|([+-])(\d\d)(?::?(\d\d))?)?$/i;
/** Control characters, lone surrogates and noncharacters, most of which XML cannot hold. */
const NON_TEXT_PATTERN = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]\s*/gu;

export interface GpxTime {
  timestampMs: number;
  utcOffsetMinutes: number;
}

/** Null when `text` is not ISO 8601. GPX defines a time without a zone as UTC. */
export function parseTime(text: string): GpxTime | null {
  const match = ISO_TIME_PATTERN.exec(text);
  if (!match) return null;

  const [, date, time, sign = '+', hours = '0', minutes = '0'] = match;
  const utcOffsetMinutes = Number(sign + hours) * 60 + Number(sign + minutes);
  const timestampMs = Date.parse(`${date}T${time}Z`) - utcOffsetMinutes * 60_000;
  return Number.isNaN(timestampMs) ? null : { timestampMs, utcOffsetMinutes };
}

/** Null when `text` is not a number. Some apps write their locale's decimal comma. */
export function parseNumber(text: string | undefined): number | null {
  if (!text) return null;
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Every digit, so that restored totals are identical, and no exponent, which GPX forbids. */
export function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(30) : text;
}

export function replaceNonTextCharacters(text: string): string {
  return text.replace(NON_TEXT_PATTERN, ' ');
}

/** One line of at most `limit.max` code points; null when nothing is left. */
export function parseName(text: string | undefined, limit: TextLimit): string | null {
  const codePoints = Array.from(replaceNonTextCharacters(text ?? '').slice(0, 2 * limit.max));
  return codePoints.slice(0, limit.max).join('').trim() || null;
}
