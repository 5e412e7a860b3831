import type { components } from './schema';

export function createUploadForm({
  track,
  ...fields
}: components['schemas']['RunUploadForm']): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) form.append(name, String(value));
  }
  // Expo's fetch throws on React Native's `{ uri }` parts, and the server requires a file name.
  form.append('track', new Blob([track], { type: 'application/json' }), 'track.json');
  return form;
}
