/** Joins the parts of a secondary line, such as "09:12 · Bormio", and omits absent parts. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
