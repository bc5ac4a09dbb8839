// These functions run in the page, so each one is self-contained.

/** Lists the rendered controls that are narrower or shorter than `minSize` pixels. */
export function listSmallControls(minSize: number): string[] {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'option'];
  const selector = ['button', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // The offset size ignores transforms, so an animation does not change the result.
      const { offsetWidth, offsetHeight, ariaLabel, textContent } = control as HTMLElement;
      return Math.min(offsetWidth, offsetHeight) < minSize
        ? [`target-size: ${offsetWidth}x${offsetHeight} ${ariaLabel ?? textContent}`]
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
    if (isOutsideContainer(element, listLineBoxes(node, 0, text.length))) return 'text-overflow';
    const hasBrokenWord = [...text.matchAll(/[^\s/–-]+/g)].some(({ 0: word, index }) => {
      const lineTops = listLineBoxes(node, index, index + word.length).map(({ top }) => top);
      return word.length <= MAX_LABEL_LENGTH && new Set(lineTops).size > 1;
    });
    return hasBrokenWord ? 'word-break' : null;
  }

  const messages: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement, textContent } = node;
    if (!textContent?.trim() || !parentElement?.checkVisibility({ opacityProperty: true })) continue;
    const violation = findViolation(node, parentElement, textContent);
    if (violation) messages.push(`${violation}: ${textContent}`);
  }
  return messages;
}
