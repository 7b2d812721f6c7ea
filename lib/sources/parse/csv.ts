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
  const lineBreak = text.includes('\r') ? /\r\n?|\n/g : '\n';
  const quotedField = new RegExp(
    `(?<=[${delimiter}\r\n] *)(?:("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}\r\n]|$))|"[" ]*)`,
    'y',
  );
  const endOfLine = (from: number) => text.indexOf('\n', from) + 1 || text.length;
  let from = start;
  let quote = text.indexOf('"', from);

  while (from < text.length) {
    let rows = '';
    let end = endOfLine(from + CHUNK_LENGTH);
    while (quote !== -1 && quote < end) {
      quotedField.lastIndex = quote;
      const field = quotedField.exec(text);
      if (field) {
        rows += text.slice(from, quote).replaceAll(lineBreak, rowEnd) + (field[1] ?? '').replaceAll('\r\n', '\n');
        from = quotedField.lastIndex;
        if (from >= end) end = endOfLine(from);
      }
      quote = text.indexOf('"', Math.max(from, quote + 1));
    }
    yield rows + text.slice(from, end).replaceAll(lineBreak, rowEnd) + rowEnd;
    from = end;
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
  const parser = initParser({
    col: delimiter,
    row: '\n',
    encl: text.includes('"') ? '"' : '',
    esc: '"',
    trim: text.includes(' '),
    // One spare column takes the rest of each row, padding included.
    cols: Array<SchemaColumn>(width + 1).fill(TEXT_COLUMN),
  });
  const hasContent = (cells: string[]) => positions.some((position) => cells[position]);

  for (const chunk of wholeRows(text, bodyStart, delimiter, `${delimiter.repeat(width)}\n`)) {
    await yieldToUi();
    parser.stringArrs<string[]>(chunk, (cells) => void ((cells[width - 1] || hasContent(cells)) && visit(cells, at)));
  }
}
