/** Desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<'offered' | 'copied' | 'failed'> {
  try {
    if (!navigator.share) return await navigator.clipboard.writeText(text).then(() => 'copied' as const);
    await navigator.share({ text });
    return 'offered';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'offered' : 'failed';
  }
}
