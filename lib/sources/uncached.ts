/**
 * Headers for a file that changes in place. Given only its `Last-Modified`, a phone's HTTP cache reuses a file for a
 * tenth of its age, so after five quiet days a new tsunami bulletin would go unseen for twelve hours. React Native
 * skips that cache on both platforms for a conditional request, and this condition never matches.
 */
export const UNCACHED = { 'If-None-Match': '"none"' };
