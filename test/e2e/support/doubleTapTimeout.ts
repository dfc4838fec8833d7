// The app ignores a second tap at the same position within DOUBLE_TAP_TIMEOUT_MS, and tests tap faster than that.
import { DOUBLE_TAP_RADIUS, DOUBLE_TAP_TIMEOUT_MS } from '@/utils/doubleTap';

export const recordClicks = (context) =>
  context.addInitScript(() => addEventListener('click', (event) => (globalThis.previousClick = event), true));

/** Waits only if `locator` is near the previous click. The doubled radius allows for a layout shift. */
export const waitForDoubleTapTimeout = (locator) =>
  locator.evaluate(
    async (element, { radius, timeout }) => {
      const { previousClick } = globalThis;
      if (!previousClick) return;
      element.scrollIntoViewIfNeeded();
      const { x, y, width, height } = element.getBoundingClientRect();
      if (Math.hypot(x + width / 2 - previousClick.x, y + height / 2 - previousClick.y) > radius) return;
      await new Promise((resolve) =>
        setTimeout(resolve, previousClick.timeStamp + timeout - performance.now()),
      );
    },
    { radius: 2 * DOUBLE_TAP_RADIUS, timeout: DOUBLE_TAP_TIMEOUT_MS },
  );
