import { useMemo, useState } from 'react';
import { findNews } from '@lib/news/current';
import { newsOfThread } from '@lib/tsunami/news';
import { useSetting } from '@stores/settings';
import { useSituation } from '@stores/situation';

/** The item being read. It stays up if a refresh drops it from the list. */
export function useReaderState(id: string) {
  const news = useSituation((situation) => situation.news);
  const threads = useSituation((situation) => situation.threads);
  const units = useSetting('units');
  // An event's sheet links to bulletins from before the day range too.
  const found = useMemo(
    () => findNews([...news, ...threads.map((thread) => newsOfThread(thread, units))], id),
    [news, threads, units, id],
  );
  const [last, setLast] = useState(found);
  if (found && found !== last) setLast(found);
  return found ?? last;
}
