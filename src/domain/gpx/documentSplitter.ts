import { formatGpxDocument, formatGpxTrack } from './formatGpx';
import type { GpxRun } from './gpxRun';

interface DocumentSplitter {
  /** Returns the previous document when `run` does not fit in it and starts the next one. */
  addRun(run: GpxRun): string | null;
  /** Returns the current document; null when it has no runs. */
  finishDocument(): string | null;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Packs whole runs into GPX documents of at most `maxSizeBytes`, holding one at a time. */
export function createDocumentSplitter(maxSizeBytes: number): DocumentSplitter {
  const capacityBytes = maxSizeBytes - countBytes(formatGpxDocument([]));
  let trackElements: string[] = [];
  let usedBytes = 0;

  function finishDocument(): string | null {
    const text = trackElements.length > 0 ? formatGpxDocument(trackElements) : null;
    trackElements = [];
    usedBytes = 0;
    return text;
  }

  function addRun(run: GpxRun): string | null {
    const trackElement = formatGpxTrack(run);
    const sizeBytes = countBytes(trackElement);
    const finishedDocument = usedBytes + sizeBytes > capacityBytes ? finishDocument() : null;
    trackElements.push(trackElement);
    usedBytes += sizeBytes;
    return finishedDocument;
  }

  return { addRun, finishDocument };
}
