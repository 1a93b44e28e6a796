/** Runs in the page. Lists text that is cut, small or overlapped, and small controls. */
export default function findLayoutFaults() {
  const SLACK = 1.5;
  const scope =
    document.querySelector('[role=dialog]') ?? document.querySelector('main');
  const faults = [];

  const overlap = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });
  const width = box => box.right - box.left;
  const height = box => box.bottom - box.top;

  // Scrolling may hide text. Nothing else may.
  function shownPartOf(element) {
    let box = element.getBoundingClientRect();
    let isCut = element.scrollWidth > element.clientWidth + SLACK;
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX !== 'visible' && width(box) > 0 && height(box) > 0) {
        const part = overlap(box, parent.getBoundingClientRect());
        isCut ||= overflowX === 'hidden' && width(part) < width(box) - SLACK;
        isCut ||= overflowY === 'hidden' && height(part) < height(box) - SLACK;
        box = part;
      }
    }
    return { box, isCut };
  }

  const visible = selector =>
    [...scope.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const texts = visible('div[dir]:not([aria-hidden]), h1, svg text')
    .filter(element => element.firstChild?.nodeType === Node.TEXT_NODE)
    .map(element => ({
      element,
      name: element.textContent,
      ...shownPartOf(element),
    }));
  if (texts.length === 0) {
    faults.push('no text');
  }

  texts.forEach(({ element, name, box, isCut }, index) => {
    if (isCut) {
      faults.push(`cut: ${name}`);
    }
    if (parseFloat(getComputedStyle(element).fontSize) < 14) {
      faults.push(`small text: ${name}`);
    }
    for (const other of texts.slice(index + 1)) {
      const shared = overlap(box, other.box);
      if (width(shared) > SLACK && height(shared) > SLACK) {
        faults.push(`overlap: ${name} / ${other.name}`);
      }
    }
  });

  for (const control of visible(
    '[role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], input, textarea',
  )) {
    const least = control.closest('[data-testid=numpad]') ? 72 : 48;
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < least - 0.01) {
      faults.push(`small control: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return faults;
}
