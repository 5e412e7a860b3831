import { useState } from 'react';

/**
 * A React key that changes whenever `overlayIds` changes anywhere but at its end. On Android, an
 * inserted child overwrites the one at its index, which orphans an overlay or crashes later.
 */
export function useMapKey(overlayIds: readonly string[]): number {
  const [mounted, setMounted] = useState({ key: 0, overlayIds });

  const hasSamePrefix = overlayIds
    .slice(0, mounted.overlayIds.length)
    .every((id, index) => id === mounted.overlayIds[index]);
  const key = hasSamePrefix ? mounted.key : mounted.key + 1;
  if (!hasSamePrefix || overlayIds.length !== mounted.overlayIds.length) {
    setMounted({ key, overlayIds });
  }
  return key;
}
