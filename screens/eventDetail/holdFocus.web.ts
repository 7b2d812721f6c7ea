/** Takes the focus to the sheet's title and keeps Tab inside the sheet. The returned function hands the focus back. */
export function holdFocus(title: HTMLElement): () => void {
  const opener = document.activeElement;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus({ preventScroll: true });

  function wrapTab(press: KeyboardEvent) {
    if (press.key !== 'Tab') return;
    const sheet = title.closest('[role="dialog"]')!;
    const stops = [...sheet.querySelectorAll<HTMLElement>('button, [tabindex="0"]')];
    if (press.shiftKey) stops.reverse();
    if (sheet.contains(document.activeElement) && document.activeElement !== stops.at(-1)) return;
    press.preventDefault();
    stops[0]?.focus();
  }
  document.addEventListener('keydown', wrapTab, true);

  return () => {
    document.removeEventListener('keydown', wrapTab, true);
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}
