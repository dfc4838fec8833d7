/** Runs in the page. Lists what on the front screen would shut an older player out. */
export function auditScreen() {
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]');
  const nameOf = (element) => (element.getAttribute('aria-label') ?? element.textContent).slice(0, 30);
  const shown = (selector) => [...document.querySelectorAll(`#root :is(${selector})`)].filter(isShown);
  // A map is panned, so its edge cuts labels by design.
  const onMap = (element) => element.closest('.leaflet-pane');

  for (const element of shown('*')) {
    const texts = [...element.childNodes].filter(
      (node) => node.nodeType === Node.TEXT_NODE && node.textContent.trim(),
    );
    if (texts.length === 0 && !element.matches('input, textarea')) continue;
    if (parseFloat(getComputedStyle(element).fontSize) < 20) faults.push(`text under 20: ${nameOf(element)}`);
    if (onMap(element) || element.matches('input, textarea')) continue;

    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    if (text.left < -1 || text.right > innerWidth + 1) faults.push(`runs off the side: ${nameOf(element)}`);
    let scrolls = false;
    for (let parent = element; parent !== document.body; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      scrolls ||= overflowY === 'auto';
      const cutAcross = overflowX !== 'visible' && (text.left < box.left - 1 || text.right > box.right + 1);
      const cutDown =
        !scrolls && overflowY === 'hidden' && (text.top < box.top - 1 || text.bottom > box.bottom + 1);
      if (cutAcross || cutDown) faults.push(`clipped: ${nameOf(element)}`);
    }
  }

  for (const control of shown(
    'button, a[href], input, textarea, [role=button], [role=radio], [role=tab], [role=checkbox], [role=switch]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < 56)
      faults.push(`target ${Math.round(width)} × ${Math.round(height)}: ${nameOf(control)}`);
  }
  if (shown('[data-testid=main-action]').length > 1) faults.push('more than one main action');
  return [...new Set(faults)];
}
