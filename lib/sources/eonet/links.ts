const DOWNLOAD = /\.(?:tcw|csv|ascat|txt|zip|km[lz]|json|xml)$/i;
const PORTAL_FRONT = /irwin\.doi\.gov\/observer\/?$/;
const VOLCANO_PAGE = /volcano\.si\.edu/;

/** The first link that a person can read. A volcano's standing page goes before articles on its past eruptions. */
export const pageAmong = (links: readonly string[]) =>
  links.find((link) => VOLCANO_PAGE.test(link)) ??
  links.find((link) => !DOWNLOAD.test(link) && !PORTAL_FRONT.test(link));

export function gdacsIdsAmong(links: readonly string[]): string[] {
  return links.flatMap((link) => {
    const kind = /[?&]eventtype=([A-Z]{2})\b/i.exec(link)?.[1];
    const number = /[?&]eventid=(\d+)/i.exec(link)?.[1];
    return link.includes('gdacs.org/') && kind && number ? kind.toUpperCase() + number : [];
  });
}

/** NASA's own viewer, opened on the event. */
export const worldviewPage = (id: string, timeMs: number) =>
  `https://worldview.earthdata.nasa.gov/?e=${id},${new Date(timeMs).toISOString().slice(0, 10)}`;
