import sax from 'sax';

import { GpxError, type GpxProblem } from './gpxError';
import type { IncrementalTask } from './incrementalTask';

const CHUNK_LENGTH = 32_768;

/** Receives elements in document order, named without their namespace prefix. */
export interface ElementHandler {
  openElement(name: string, attributes: Partial<Record<string, string>>, line: number): void;
  /** For an element without children, `text` is its trimmed content. */
  closeElement(name: string, text: string, line: number): void;
}

function removePrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

function classifyNonGpxText(text: string): GpxProblem {
  if (text.trim() === '') return { code: 'empty' };
  return { code: text.includes('\0') ? 'notText' : 'notGpx' };
}

/** Streams `text` to `handler`. Throws `GpxError` unless it is well-formed XML with a gpx root. */
export function* readGpxElements(text: string, handler: ElementHandler): IncrementalTask<void> {
  // Namespaces stay unresolved, because apps often use a prefix that they never declare.
  const parser = sax.parser(true, { position: true });
  let hasRoot = false;
  let isAtEnd = false;
  let content = '';

  function appendContent(part: string): void {
    content += part;
  }

  parser.ontext = appendContent;
  parser.oncdata = appendContent;
  parser.onopentagstart = ({ name }) => {
    if (!hasRoot && removePrefix(name) !== 'gpx') throw new GpxError({ code: 'notGpx' });
    hasRoot = true;
  };
  parser.onopentag = ({ name, attributes }: sax.Tag) => {
    content = '';
    handler.openElement(removePrefix(name), attributes, parser.line + 1);
  };
  parser.onclosetag = (qualifiedName) => {
    handler.closeElement(removePrefix(qualifiedName), content.trim(), parser.line + 1);
    content = '';
  };
  parser.onerror = () => {
    if (!hasRoot) throw new GpxError(classifyNonGpxText(text));
    throw new GpxError(
      isAtEnd ? { code: 'truncated' } : { code: 'malformed', line: parser.line + 1 },
    );
  };

  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield start / text.length;
    parser.write(text.slice(start, start + CHUNK_LENGTH));
  }
  isAtEnd = true;
  parser.close();
  if (!hasRoot) throw new GpxError(classifyNonGpxText(text));
}
