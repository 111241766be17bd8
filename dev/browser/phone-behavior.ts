/** Makes the page behave like a phone where a browser differs. */
export function emulatePhoneBehavior(): void {
  // A tap on a control leaves the focus in the text field.
  document.addEventListener('mousedown', (event) => {
    const isControl =
      event.target instanceof Element &&
      event.target.closest('button, [role=radio], [role=tab], [role=switch], [role=checkbox]');
    if (isControl) event.preventDefault();
  });

  const style = document.createElement('style');
  style.textContent = `
    :root { color-scheme: light dark; }
    * { scrollbar-width: none; }
    input, textarea { outline: none; }`;
  document.head.append(style);
}
