const SETTLE_FRAME_COUNT = 4;

/** Sections take their real heights only once they near the screen, so the scroll is repeated for a few frames. */
export function scrollToElement(element: Element, block: ScrollLogicalPosition, frameCount = SETTLE_FRAME_COUNT): void {
  element.scrollIntoView({ block });
  if (frameCount > 0) requestAnimationFrame(() => scrollToElement(element, block, frameCount - 1));
}

export function stabilizeFragmentScrolling(): void {
  window.addEventListener('hashchange', () => {
    const target = document.querySelector('.page :target');
    if (target) scrollToElement(target, 'start');
  });
}
