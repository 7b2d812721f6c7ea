/** The event id in `terrawake://event/<id>`, or in the same path on the web build. */
export function eventIdInLink(url: string): string | undefined {
  const [, source, sourceId] = /\/event\/([a-z]*)(?::|%3A)?([^/?#]*)/i.exec(url) ?? [];
  return source === undefined
    ? undefined
    : `${source.toLowerCase()}:${new URLSearchParams(`id=${sourceId}`).get('id')}`;
}
