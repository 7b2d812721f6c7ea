/** A long text's opening, marked as cut: whole paragraphs where they fit, else whole sentences, else whole words. */
export function excerpt(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const opening = text.slice(0, maxLength);
  const end = [opening.lastIndexOf('\n'), opening.lastIndexOf('. ') + 1].find((index) => index > maxLength / 2);
  return `${opening.slice(0, end ?? opening.lastIndexOf(' ')).trimEnd()} […]`;
}
