/** Links come from feeds, so only those to web pages may open. */
export const isWebLink = (url: string) => /^https?:\/\/[^\s/]/i.test(url);
