import { excerpt } from '../parse/excerpt';
import { htmlToText } from '../parse/html';

const COMMENT_LENGTH = 1500;

/** Links open as `<a href="address]` or `[address]`, with no `>`, so an HTML parser would take the prose for a tag. */
const LINK_OPENING = /(?:<a\s+href=["']?|\[)https?:[^\s\]>]*\]/.source;
/** A cited link that ends a sentence has lost its closing bracket too. */
const UNCLOSED_CITATION = new RegExp(String.raw`\(${LINK_OPENING}([^<).]{1,120})\)?(?=\.(?:\s|$))`, 'gi');
const LINK_START = new RegExp(String.raw`${LINK_OPENING}|<a\s+href=[^\s>]*(?=\s|$)(?![^<]*>)`, 'gi');
const BARE_ADDRESS = / ?\((?:cf\.|see)? ?https?:[^\s)]*\)|(:)? https?:\/\/\S*[^\s.,;)]\.?/gi;

/** The analyst's comment as plain prose, with each link reduced to its label. */
export function cleanComment(comment: string): string {
  const html = comment
    .slice(0, 4 * COMMENT_LENGTH)
    .replace(UNCLOSED_CITATION, (_, label: string) => `(${label.trim().replace(' (', ', ')})`)
    .replace(LINK_START, '');
  const prose = htmlToText(html).replace(BARE_ADDRESS, (address, colon) => (colon || address.endsWith('.') ? '.' : ''));
  return excerpt(prose.replaceAll('( ', '('), COMMENT_LENGTH);
}
