import Papa from 'papaparse';

import type { Fix } from '../../src/domain/run';

const COLUMNS = ['timestamp_ms', 'lat', 'lng', 'altitude_m', 'speed_mps', 'accuracy_m'] as const;
/** A decimal comma is unambiguous here: it occurs only in quoted or semicolon-separated cells. */
const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** Rejects seconds, microseconds, and the exponent form to which spreadsheets round a timestamp. */
const TIMESTAMP_PATTERN = /^\d{12,13}([.,]\d+)?$/;

type Column = (typeof COLUMNS)[number];
type Cells = Record<Column, string>;

function parseNumber(cells: Cells, column: Column): number | null {
  const cell = cells[column];
  if (cell === '') return null;
  if (!NUMBER_PATTERN.test(cell)) throw new Error(`${column} "${cell}" is not a number`);
  return Number(cell.replace(',', '.'));
}

function parseDegrees(cells: Cells, column: Column, maxDegrees: number): number {
  const degrees = parseNumber(cells, column);
  if (degrees === null || Math.abs(degrees) > maxDegrees) {
    throw new Error(`${column} "${cells[column]}" is not between -${maxDegrees} and ${maxDegrees}`);
  }
  return degrees;
}

function parseFix(cells: Cells): Fix {
  if (!TIMESTAMP_PATTERN.test(cells.timestamp_ms)) {
    throw new Error(`timestamp_ms "${cells.timestamp_ms}" is not epoch milliseconds in digits`);
  }
  return {
    t: parseInt(cells.timestamp_ms, 10),
    lat: parseDegrees(cells, 'lat', 90),
    lng: parseDegrees(cells, 'lng', 180),
    altitudeM: parseNumber(cells, 'altitude_m'),
    speedMps: parseNumber(cells, 'speed_mps'),
    accuracyM: parseNumber(cells, 'accuracy_m'),
  };
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s-]+/g, '_');
}

/** Columns may come in any order, beside others and below title rows. An empty cell is null. */
export function parseTrackCsv(text: string): Fix[] {
  const unixText = text.replace(/\r\n?/g, '\n');
  const rows = Papa.parse<string[]>(unixText, { transform: (cell) => cell.trim() }).data;
  const headerIndex = rows.findIndex((row) => row.map(normalizeColumnName).includes(COLUMNS[0]));
  const header = rows[headerIndex]?.map(normalizeColumnName) ?? [];
  const missingColumns = COLUMNS.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) throw new Error(`CSV header lacks ${missingColumns.join(', ')}`);

  return rows.flatMap((row, rowIndex) => {
    if (rowIndex <= headerIndex || row.every((cell) => cell === '')) return [];
    try {
      if (row.length !== header.length) {
        throw new Error(`expected ${header.length} cells, found ${row.length}`);
      }
      return parseFix(Object.fromEntries(header.map((name, index) => [name, row[index]])) as Cells);
    } catch (error) {
      throw new Error(`line ${rowIndex + 1}: ${(error as Error).message}`, { cause: error });
    }
  });
}
