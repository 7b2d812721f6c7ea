export function onBackRequest(handle: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && handle();
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
