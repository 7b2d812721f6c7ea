import { eventIdInLink } from '@lib/events/identity';

test.each([
  ['terrawake://event/usgs:us7000qx2g', 'usgs:us7000qx2g'],
  ['TERRAWAKE://Event/NWS%3aKPUB.FF.W.0010.2026/?from=share#top', 'nws:KPUB.FF.W.0010.2026'],
  ['http://127.0.0.1:8080/event/gdacs:EQ1', 'gdacs:EQ1'],
  ['terrawake://event/usgs:%zz', 'usgs:%zz'],
  ['terrawake://settings', undefined],
])('%s names %s', (url, id) => expect(eventIdInLink(url)).toBe(id));
