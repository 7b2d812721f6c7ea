/** Eight hex digits that change with the text, for ETags and message ids. */
export function digestOf(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 16_777_619) >>> 0;
  return hash.toString(16).padStart(8, '0');
}
