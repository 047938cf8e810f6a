import { getElement } from './elements';
import { scrollToElement } from './scrolling';

const MIN_SWIPE_DISTANCE_PX = 60;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

const controls = getElement('photo-controls', HTMLDivElement);
const status = getElement('photo-status', HTMLOutputElement);
const previousButton = getElement('previous-photo', HTMLButtonElement);
const nextButton = getElement('next-photo', HTMLButtonElement);

let checkboxes: HTMLInputElement[] = [];
/** -1 while no photo is enlarged. */
let currentIndex = -1;
let openedIndex = -1;

function showPhoto(index: number): void {
  checkboxes.forEach((checkbox, checkboxIndex) => (checkbox.checked = checkboxIndex === index));
  currentIndex = index;
  controls.hidden = index < 0 || checkboxes.length < 2;
  status.value = `${index + 1} of ${checkboxes.length}`;
  previousButton.disabled = index === 0;
  nextButton.disabled = index === checkboxes.length - 1;
  document.documentElement.style.overflow = index < 0 ? '' : 'hidden';
}

function openPhoto(checkbox: HTMLInputElement): void {
  checkboxes = [...document.querySelectorAll<HTMLInputElement>('.photo input')];
  openedIndex = checkboxes.indexOf(checkbox);
  showPhoto(openedIndex);
}

function closePhoto(): void {
  const lastCheckbox = currentIndex === openedIndex ? undefined : checkboxes[currentIndex];
  showPhoto(-1);
  if (lastCheckbox) scrollToElement(lastCheckbox, 'center');
}

function stepPhoto(step: number): void {
  if (currentIndex < 0 || !checkboxes[currentIndex + step]) return;
  showPhoto(currentIndex + step);
  checkboxes[currentIndex]?.focus({ preventScroll: true });
}

function enableSwiping(): void {
  let startX: number | undefined;
  document.addEventListener('touchstart', ({ touches }) => {
    const isZoomed = (window.visualViewport?.scale ?? 1) > 1;
    startX = touches.length === 1 && !isZoomed ? touches[0]?.clientX : undefined;
  });
  document.addEventListener('touchend', ({ changedTouches: [touch] }) => {
    const distance = startX === undefined || !touch ? 0 : startX - touch.clientX;
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE_PX) stepPhoto(Math.sign(distance));
  });
}

export function enablePhotoNavigation(): void {
  document.addEventListener('change', ({ target }) => {
    if (!(target instanceof HTMLInputElement) || target.type !== 'checkbox') return;
    if (target.checked) openPhoto(target);
    else closePhoto();
  });
  document.addEventListener('keydown', ({ key }) => {
    const step = KEY_STEPS[key];
    if (step) stepPhoto(step);
    if (key === 'Escape' && currentIndex >= 0) closePhoto();
  });
  previousButton.addEventListener('click', () => stepPhoto(-1));
  nextButton.addEventListener('click', () => stepPhoto(1));
  enableSwiping();
}
