import Constants from 'expo-constants';
import type { HttpClient } from '@lib/sources/http';

export const USER_AGENT = `Terrawake/${Constants.expoConfig?.version}`;

/** NWS asks for a way to reach the app's publisher before it blocks a client. No other provider is given it. */
export function withNwsContact(http: HttpClient): HttpClient {
  const contact: string | undefined = Constants.expoConfig?.extra?.nwsContact;
  return {
    ...http,
    text(url, options) {
      if (!contact || !url.startsWith('https://api.weather.gov/')) return http.text(url, options);
      return http.text(url, {
        ...options,
        headers: { ...options.headers, 'User-Agent': `${USER_AGENT} (${contact})` },
      });
    },
  };
}
