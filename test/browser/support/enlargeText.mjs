/**
 * Runs in the page. A browser has no system text size, so this applies one as a
 * phone would: to each Text, up to the cap in its props.
 */
export default function enlargeText(systemScale) {
  for (const element of document.querySelectorAll(
    'main :is(div[dir], h1):not([data-enlarged])',
  )) {
    let fiber =
      element[Object.keys(element).find(key => key.startsWith('__reactFiber'))]
        .return;
    const props = {};
    for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
      props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
      props.maxFontSizeMultiplier ??=
        fiber.memoizedProps?.maxFontSizeMultiplier;
    }
    if (props.allowFontScaling !== false) {
      // Zoom, unlike a font size, still holds when React restyles the text.
      element.style.zoom = Math.min(
        systemScale,
        props.maxFontSizeMultiplier ?? Infinity,
      );
    }
    element.dataset.enlarged = '';
  }
}
