import { initParser, type SchemaColumn } from 'udsv';
import { yieldToUi } from '@lib/util/async';
import { SourceFailure } from '../failure';

const CHUNK_LENGTH = 32_000;
const HEADER_WITHIN = 4_000;
const DELIMITERS = [',', ';', '\t', '|'];
const TEXT_COLUMN: SchemaColumn = { name: '', type: 's', repl: { empty: '', null: undefined, NaN: undefined } };

/** The header is the first line that names every wanted column. */
function findHeader(text: string, columnNames: readonly string[]) {
  for (const line of text.slice(0, HEADER_WITHIN).matchAll(/[^\r\n]+/g)) {
    for (const delimiter of DELIMITERS) {
      const names = line[0].split(delimiter).map((name) => name.replaceAll('"', '').trim().toLowerCase());
      const positions = columnNames.map((name) => names.indexOf(name.toLowerCase()));
      if (!positions.includes(-1)) return { delimiter, positions, bodyStart: line.index + line[0].length };
    }
  }
  throw new SourceFailure('unreadable');
}

/**
 * Cuts the text into runs of whole rows, each finished with `rowEnd`. udsv counts delimiters and trusts quotes, so a
 * short row or a quote that never closes would otherwise swallow the rows after it.
 */
function* wholeRows(text: string, start: number, delimiter: string, rowEnd: string): Generator<string> {
  const quotedField = new RegExp(
    `(?<=[${delimiter}\r\n] *)(?:("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}\r\n]|$))|"[" ]*)`,
    'y',
  );
  const lineEnd = /[\r\n]|$/g;
  const padded = (lines: string) => lines.replaceAll(lines.includes('\r') ? /\r\n?|\n/g : '\n', rowEnd);
  let rows = '';

  for (let from = start; from < text.length;) {
    lineEnd.lastIndex = rows ? from : Math.min(text.length, from + CHUNK_LENGTH);
    const [chunkStart, end] = [from, lineEnd.exec(text)!.index + 1];
    // Hermes searches a character at a time, so a search of the whole text would freeze the screen.
    const chunk = text.slice(chunkStart, end);
    let quote = chunk.indexOf('"');
    while (quote !== -1) {
      quotedField.lastIndex = chunkStart + quote;
      const field = quotedField.exec(text);
      if (field) {
        rows += padded(text.slice(from, field.index)) + (field[1] ?? '').replaceAll('\r\n', '\n');
        from = quotedField.lastIndex;
      }
      quote = chunk.indexOf('"', Math.max(from - chunkStart, quote + 1));
    }
    // The cut fell inside a quoted field, so the rest of its row is still to come.
    if (from >= end && from < text.length) continue;
    yield rows + padded(chunk.slice(from - chunkStart)) + rowEnd;
    [rows, from] = ['', Math.max(from, end)];
  }
}

/**
 * Visits each row without freezing the screen. `cells[at.name]` is a wanted column's trimmed text, whatever the
 * header's case or order, and is empty where a row stops short. Rows with nothing in any wanted column are passed over.
 */
export async function forEachCsvRow<Name extends string>(
  text: string,
  columnNames: readonly Name[],
  visit: (cells: string[], at: Record<Name, number>) => void,
): Promise<void> {
  const { delimiter, positions, bodyStart } = findHeader(text, columnNames);
  const at = Object.fromEntries(columnNames.map((name, index) => [name, positions[index]])) as Record<Name, number>;
  const width = Math.max(...positions) + 1;
  // One spare column takes the rest of each row, padding included.
  const cols = Array<SchemaColumn>(width + 1).fill(TEXT_COLUMN);
  const hasContent = (cells: string[]) => positions.some((position) => cells[position]);

  for (const chunk of wholeRows(text, bodyStart, delimiter, `${delimiter.repeat(width)}\n`)) {
    await yieldToUi();
    const encl = chunk.includes('"') ? '"' : '';
    const parser = initParser({ col: delimiter, row: '\n', encl, esc: '"', trim: chunk.includes(' '), cols });
    parser.stringArrs<string[]>(chunk, (cells) => void ((cells[width - 1] || hasContent(cells)) && visit(cells, at)));
  }
}
