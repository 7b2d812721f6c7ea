/** A row of a table of arrivals, or its column headings. `details` are the columns between the first and the last. */
export interface ArrivalRow {
  place: string;
  details: string[];
  time: string;
}

export type Block = { kind: 'heading' | 'prose' | 'table'; text: string } | { kind: 'arrivals'; rows: ArrivalRow[] };

const RULE = /^ *-{4,}$/;
const COLUMN_GAP = /\S {3,}\S/;
/** "* DEPTH      74 KM" */
const LABELLED_VALUE = /^ *(\* .*?\S) {3,}/;
/** Ends in "ETA(UTC)", "0132 07/30", "237 PM 07/30" or "1120 AM.  PST. December 5." */
const ARRIVAL = /^(.*?\S) {2,}(ETA ?\(\w+\)|\d{3,4} (?:[AP]M )?\d\d\/\d\d|\d{3,4} [AP]M\. .+)$/;

function arrivalOf(line: string): ArrivalRow | undefined {
  const [, columns, time] = ARRIVAL.exec(line.trim()) ?? [];
  const [place, ...details] = columns?.split(/ {2,}/) ?? [];
  return place && time ? { place, details, time: time.replace(/ +/g, ' ') } : undefined;
}

function tableOf(lines: string[]): Block {
  const rows = lines.filter((line) => !RULE.test(line)).map(arrivalOf);
  if (rows.every((row) => row !== undefined)) return { kind: 'arrivals', rows };
  const indent = Math.min(...lines.map((line) => line.search(/\S/)));
  return { kind: 'table', text: lines.map((line) => line.slice(indent)).join('\n') };
}

function blocksOfParagraph(lines: string[]): Block[] {
  const [first, second = ''] = lines;
  if (!first) return [];
  if (RULE.test(second) && !COLUMN_GAP.test(first))
    return [{ kind: 'heading', text: first.trim() }, ...blocksOfParagraph(lines.slice(2))];
  if (!LABELLED_VALUE.test(first) && lines.some((line) => COLUMN_GAP.test(line))) return [tableOf(lines)];
  const text = lines.map((line) => line.replace(LABELLED_VALUE, '$1: ').trim()).join('\n');
  return [{ kind: 'prose', text: text.replace(/\n(?!\* )/g, ' ') }];
}

/** Splits text that was laid out for a 69-column teleprinter into parts that a narrow screen can set. */
export const blocksOf = (text: string): Block[] =>
  text.split(/\n\s*\n/).flatMap((paragraph) =>
    blocksOfParagraph(
      paragraph
        .split('\n')
        .map((line) => line.trimEnd())
        .filter(Boolean),
    ),
  );
