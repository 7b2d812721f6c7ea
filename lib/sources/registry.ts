import { createAdapter, type AdapterServices, type SourceAdapter } from './adapter';
import { asapFeed } from './asap/feed';
import { eonetFeed } from './eonet/feed';
import { firmsFeed } from './firms/feed';
import { gdacsFeed } from './gdacs/feed';
import { nwsFeed } from './nws/feed';
import { createReliefWebFeed } from './reliefweb/feed';
import { createTsunamiFeeds } from './tsunami/feed';
import { usdmFeed } from './usdm/feed';
import { usgsFeed } from './usgs/feed';

export function createAdapters(services: AdapterServices, reliefWebAppName?: string): SourceAdapter[] {
  return [
    createAdapter(usgsFeed, services),
    createAdapter(createReliefWebFeed(reliefWebAppName), services),
    ...createTsunamiFeeds().map((feed) => createAdapter(feed, services)),
    createAdapter(nwsFeed, services),
    createAdapter(gdacsFeed, services),
    createAdapter(usdmFeed, services),
    createAdapter(asapFeed, services),
    createAdapter(eonetFeed, services),
    createAdapter(firmsFeed, services),
  ];
}
