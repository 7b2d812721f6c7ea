import type { StandInProvider } from './provider';
import { folderOf, officeOf, type TsunamiBulletin } from './tsunamiBulletin';
import { renderAtom, renderCap, renderJson, renderList } from './tsunamiForms';
import { sampleBulletins } from './tsunamiSample';
import { renderText } from './tsunamiText';

export interface TsunamiData {
  bulletins: TsunamiBulletin[];
}

const LIST_ROWS = 40;
const RENDERERS = { cap: renderCap, text: renderText, json: renderJson, atom: renderAtom };

function formsByPath(bulletin: TsunamiBulletin): Record<string, keyof typeof RENDERERS> {
  const [folder, office] = [folderOf(bulletin), officeOf(bulletin)];
  return {
    [`${folder}${office}CAP.xml`]: 'cap',
    [`${folder}${bulletin.product}.txt`]: 'text',
    [`${folder}${office}.json`]: 'json',
    [`/events/json/${office}${bulletin.product}.json`]: 'json',
    [`/events/xml/${office}CAP.xml`]: 'cap',
    [`/events/xml/${office}Atom.xml`]: 'atom',
  };
}

function fileAt(path: string, newestFirst: readonly TsunamiBulletin[]): string | undefined {
  if (path === '/events/js/previous.js') return renderList(newestFirst.slice(0, LIST_ROWS));
  for (const bulletin of newestFirst) {
    const form = formsByPath(bulletin)[path];
    if (form) return bulletin.without?.some((absent) => absent === form) ? undefined : RENDERERS[form](bulletin);
  }
  return undefined;
}

export const tsunamiProvider: StandInProvider<TsunamiData> = {
  hosts: ['www.tsunami.gov'],
  sample: (now) => ({ bulletins: sampleBulletins(now) }),
  quiet: () => ({ bulletins: [] }),
  answer({ bulletins }, { url, now }) {
    const issued = bulletins
      .filter(({ issuedMs }) => issuedMs <= now)
      .sort((a, b) => b.issuedMs - a.issuedMs || b.number - a.number);
    const body = fileAt(url.pathname, issued);
    return body === undefined
      ? { status: 404, body: 'Not Found' }
      : { headers: { date: new Date(now).toUTCString() }, body };
  },
};
