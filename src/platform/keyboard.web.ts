const USES_KEYS = 'input, textarea, select, video, [contenteditable], [role="slider"]';

export function hasKeyboard(): boolean {
  return matchMedia('(pointer: fine)').matches;
}

function isTaken(event: KeyboardEvent): boolean {
  const isUndo = event.key === 'z' && !event.altKey;
  const isShortcut = (event.ctrlKey || event.metaKey || event.altKey) && !isUndo;
  const isInControl = event.target instanceof Element && event.target.closest(USES_KEYS) !== null;
  return isShortcut || isInControl || document.querySelector('[aria-modal="true"]') !== null;
}

export function watchKeys(listener: (key: string) => boolean): () => void {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (!event.repeat && !isTaken(event) && listener(event.key.toLowerCase())) {
      event.preventDefault();
    }
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
