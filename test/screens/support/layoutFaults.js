/** Runs in the page. Names each control under 48 px, and each text that is cut off or overflows. */
export const layoutFaults = () => {
  const TARGET = 47.5;
  const CONTROLS =
    'button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      node =>
        node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden=true]')
    );
  const nameOf = node => node.ariaLabel ?? node.textContent;

  const isSmall = node => {
    const { width, height } = node.getBoundingClientRect();
    return width < TARGET || height < TARGET;
  };

  const isClipped = node => {
    if (node.clientWidth > 0 && node.scrollWidth > node.clientWidth + 1) return true;
    const { right } = node.getBoundingClientRect();
    for (let box = node.parentElement; box; box = box.parentElement) {
      const { overflowX } = getComputedStyle(box);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (right > box.getBoundingClientRect().right + 1 && box.clientWidth > 0) return true;
    }
    return false;
  };

  return [
    ...shown(CONTROLS)
      .filter(isSmall)
      .map(node => `under 48 px: ${nameOf(node)}`),
    ...shown('div[dir], h1, h2')
      .filter(isClipped)
      .map(node => `clipped: ${nameOf(node)}`),
  ];
};
