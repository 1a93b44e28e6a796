const SLICE_MS = 24;

/**
 * Visits each item in order, and lets the screen draw and answer touches between
 * slices of work. With no `onProgress` it never waits: Android stops timers when
 * the phone is locked, and a save must not be left hanging on one.
 * @param {(fraction: number) => void} [onProgress]
 */
export async function forEachPaced(items, visit, onProgress) {
  let sliceStart = performance.now();
  for (let index = 0; index < items.length; index++) {
    const result = visit(items[index], index);
    // Awaiting every plain value would cost more than most visits do.
    if (result instanceof Promise) {
      await result;
    }
    const more = index + 1 < items.length;
    if (onProgress && more && performance.now() - sliceStart > SLICE_MS) {
      onProgress((index + 1) / items.length);
      await letScreenDraw();
      sliceStart = performance.now();
    }
  }
}

export const letScreenDraw = () =>
  new Promise(resolve => setTimeout(resolve, 0));
