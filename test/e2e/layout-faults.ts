/** Runs in the page. Lists the controls that lack a role, a name or room, and what sticks out sideways. */
export function layoutFaults(smallestTarget: number) {
  const fields = 'input, textarea, [contenteditable=true]';
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const controls = [fields, 'button', ...roles.map((role) => `[role=${role}]`)].join();

  const isTappable = (element) => getComputedStyle(element).cursor === 'pointer';
  const scrollsSideways = (element) =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  return [...document.querySelectorAll<HTMLElement>('body *')].flatMap((element) => {
    const box = element.getBoundingClientRect();
    if (
      box.width === 0 ||
      !element.checkVisibility({ visibilityProperty: true }) ||
      element.closest('[aria-hidden=true], svg')
    )
      return [];
    const name = element.getAttribute('aria-label') ?? element.innerText;
    const isControl = element.matches(controls);
    const isText = element.matches('div[dir=auto]');
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    const isShortened = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    const faults = {
      'has no role': !isControl && isTappable(element) && !isTappable(element.parentElement),
      'has no name': isControl && !name.trim(),
      'is too small': isControl && Math.round(Math.min(box.width, box.height)) < smallestTarget,
      'is cut off': isText && !isShortened && element.scrollWidth > element.clientWidth + 1,
      'leaves the screen':
        (isControl || isText) &&
        (box.left < -1 || box.right > innerWidth + 1) &&
        !scrollsSideways(element.parentElement),
    };
    return Object.keys(faults)
      .filter((fault) => faults[fault])
      .map((fault) => `"${name.slice(0, 60) || element.outerHTML.slice(0, 120)}" ${fault}`);
  });
}
