export interface Block {
  kind: 'heading' | 'prose' | 'table';
  text: string;
}

const UNDERLINE = /^-{4,}$/;
const COLUMN_GAP = /\S {3,}\S/;

function blocksOfParagraph(lines: string[]): Block[] {
  if (lines.length === 0) return [];
  if (UNDERLINE.test(lines[1] ?? '') && !COLUMN_GAP.test(lines[0]!))
    return [{ kind: 'heading', text: lines[0]! }, ...blocksOfParagraph(lines.slice(2))];
  if (lines.some((line) => COLUMN_GAP.test(line))) {
    const indent = Math.min(...lines.map((line) => line.search(/\S/)));
    return [{ kind: 'table', text: lines.map((line) => line.slice(indent)).join('\n') }];
  }
  return [
    {
      kind: 'prose',
      text: lines
        .map((line) => line.trim())
        .join('\n')
        .replace(/\n(?!\* )/g, ' '),
    },
  ];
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
