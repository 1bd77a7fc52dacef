import type { Page } from '@playwright/test';

/** No control uses `hitSlop`, so its bounding box is its touch target. */
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'application',
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
];

/** Runs in the page, so it can use nothing else from this module. */
function inspectLayout({ minTargetSize, roles }: { minTargetSize: number; roles: string[] }) {
  const nativeControlSelector = 'button, a[href], input, textarea';
  const violations: string[] = [];
  const getName = (element: Element) => (element.ariaLabel ?? element.textContent ?? '').trim();
  const addViolation = (element: Element, reason: string) =>
    violations.push(`${reason}: ${getName(element)}`);
  const listVisibleElements = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );

  /** True inside a horizontal scroll view or the map, whose content is wider than the screen. */
  function isPannable(element: Element | null): boolean {
    if (!element) return false;
    if (element.role === 'application') return true;
    return getComputedStyle(element).overflowX === 'auto' || isPannable(element.parentElement);
  }

  // react-native-web gives each enabled `Pressable` tabindex="0", and each `Text` dir="auto".
  // The focus trap of a `Modal` also has it, on two presentational elements.
  const pressableSelector = '[tabindex="0"]:not([role="none"], [role="presentation"])';
  const controls = listVisibleElements(`${pressableSelector}, ${nativeControlSelector}`);
  const texts = listVisibleElements('[dir="auto"]');

  for (const control of controls) {
    const hasRole = control.matches(nativeControlSelector) || roles.includes(control.role ?? '');
    if (!hasRole) addViolation(control, 'no role');
    if (!getName(control)) addViolation(control, 'no name');
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTargetSize) {
      addViolation(control, `target of ${width}×${height}`);
    }
  }

  for (const element of [...controls, ...texts]) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = Math.round(left) < 0 || Math.round(right) > window.innerWidth;
    if (isOutside && !isPannable(element)) addViolation(element, 'horizontal overflow');
  }
  return violations;
}

/** Lists the controls with no role, no name or a small target, and whatever overflows the width. */
export function findAccessibilityViolations(page: Page): Promise<string[]> {
  return page.evaluate(inspectLayout, { minTargetSize: MIN_TARGET_SIZE, roles: CONTROL_ROLES });
}
