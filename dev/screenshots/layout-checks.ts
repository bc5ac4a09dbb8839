// These functions run in the page, so each one is self-contained.

/** Lists the rendered controls that are narrower or shorter than `minSize` pixels. */
export function listSmallControls(minSize: number): string[] {
  // A chart's bars may be narrow, because full-size Previous and Next buttons select them too.
  const MIN_CHART_BAR_HEIGHT = 120;
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'option'];
  const selector = ['button', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // A text field's frame focuses its input. The offset size ignores an animation's transform.
      const frame = control.matches('input, textarea') ? control.parentElement?.parentElement : null;
      const { offsetWidth, offsetHeight } = (
        frame?.hasAttribute('tabindex') ? frame : control
      ) as HTMLElement;
      return Math.min(offsetWidth, offsetHeight) < minSize && offsetHeight < MIN_CHART_BAR_HEIGHT
        ? [`target-size: ${offsetWidth}x${offsetHeight} ${control.ariaLabel ?? control.textContent}`]
        : [];
    });
}

/** Lists text that leaves a container sideways, wraps inside a word, or loses an amount or a short label to an ellipsis. */
export function listTextOverflows(): string[] {
  const MAX_LABEL_LENGTH = 30;
  const TOLERANCE_PIXELS = 1;

  function listLineBoxes(node: Node, startIndex: number, endIndex: number): DOMRect[] {
    const range = new Range();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isOutsideContainer(element: Element, boxes: DOMRect[]): boolean {
    for (let container: Element | null = element; container; container = container.parentElement) {
      const { overflowX, display } = getComputedStyle(container);
      const { left, right, width } = container.getBoundingClientRect();
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (display === 'inline' || width === 0) continue;
      if (boxes.some((box) => box.left < left - TOLERANCE_PIXELS || box.right > right + TOLERANCE_PIXELS)) {
        return true;
      }
    }
    return false;
  }

  function findViolation(node: Node, element: HTMLElement, text: string): string | null {
    const { textOverflow } = getComputedStyle(element);
    const isTruncated =
      textOverflow === 'ellipsis' &&
      (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight * 1.25);
    if (isTruncated) return text.includes('₹') || text.length <= MAX_LABEL_LENGTH ? 'text-truncated' : null;
    // Each word is measured alone, because the space at the end of a line may hang outside its container.
    const words = [...text.matchAll(/[^\s/–-]+/g)].map(({ 0: { length }, index }) => ({
      length,
      boxes: listLineBoxes(node, index, index + length),
    }));
    if (
      isOutsideContainer(
        element,
        words.flatMap(({ boxes }) => boxes),
      )
    )
      return 'text-overflow';
    const hasBrokenWord = words.some(
      ({ length, boxes }) => length <= MAX_LABEL_LENGTH && new Set(boxes.map(({ top }) => top)).size > 1,
    );
    return hasBrokenWord ? 'word-break' : null;
  }

  const messages: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement, textContent } = node;
    if (!textContent?.trim() || !parentElement?.checkVisibility({ opacityProperty: true })) continue;
    if (parentElement.parentElement?.closest('[aria-hidden=true]')) continue;
    const violation = findViolation(node, parentElement, textContent);
    if (violation) messages.push(`${violation}: ${textContent}`);
  }
  return messages;
}
