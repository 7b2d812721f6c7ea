const PROVIDER_HOSTS = [
  'agricultural-production-hotspots.ec.europa.eu',
  'api.open-meteo.com',
  'api.reliefweb.int',
  'api.weather.gov',
  'earthquake.usgs.gov',
  'eonet.gsfc.nasa.gov',
  'firms.modaps.eosdis.nasa.gov',
  'reliefweb.int',
  'usdmdataservices.unl.edu',
  'www.gdacs.org',
  'www.tsunami.gov',
];

/** The slash after the host rules out a longer name, a port and credentials. */
export const isProviderUrl = (url: string) => PROVIDER_HOSTS.some((host) => url.startsWith(`https://${host}/`));

export const isLoopbackOrigin = (origin: string) => /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(origin);
