/**
 * Lists the text and controls of the visible screen that are missing, cut off or too small.
 * It is serialized into the page, so it cannot use variables from its module.
 */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';
  const MISSING_TEXT_PATTERN = /\[missing |%\{|\bundefined\b|\bNaN\b|\[object /;
  /** A run of Latin letters and digits, which has no line break opportunity inside it. */
  const WORD_PATTERN = /[\p{Script=Latin}\d]+/gu;

  const problems: string[] = [];

  function findScrollParent(element: Element): Element | null {
    const parent = element.parentElement;
    if (!parent) return null;
    return /auto|scroll/.test(getComputedStyle(parent).overflowX)
      ? parent
      : findScrollParent(parent);
  }

  function getTextRects(node: Text, start = 0, end = node.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function checkText(node: Text, block: HTMLElement): void {
    const text = node.data;
    if (MISSING_TEXT_PATTERN.test(text)) problems.push(`missing text: "${text}"`);

    const style = getComputedStyle(block);
    const { left, right, bottom } = block.getBoundingClientRect();
    // The rectangles include what an ellipsis hides.
    const isTruncated =
      style.textOverflow === 'ellipsis' &&
      getTextRects(node).some(
        (rect) =>
          rect.top >= bottom - rect.height / 2 ||
          (style.whiteSpace === 'nowrap' && rect.right > right + 0.1),
      );
    if (isTruncated) {
      problems.push(`truncated text: "${text}"`);
      return;
    }

    const parentRect = block.parentElement!.getBoundingClientRect();
    const isOutsideWindow = left < -TOLERANCE || right > innerWidth + TOLERANCE;
    const isOutsideParent = style.position !== 'absolute' && right > parentRect.right + TOLERANCE;
    if (isOutsideParent || (isOutsideWindow && !findScrollParent(block))) {
      problems.push(`overflowing text: "${text}"`);
    }

    for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
      const lineTops = getTextRects(node, index, index + word.length).map((rect) => rect.top);
      if (new Set(lineTops).size > 1) problems.push(`word broken across lines: "${word}"`);
    }
  }

  function checkControl(control: HTMLElement): void {
    const name = control.ariaLabel ?? control.innerText;
    if (MISSING_TEXT_PATTERN.test(name)) problems.push(`missing text in label: "${name}"`);
    const isExposed = !control.closest('[aria-hidden=true]');
    if (isExposed && control.parentElement!.closest(CONTROL_SELECTOR))
      problems.push(`nested control: "${name}"`);

    // The offset size ignores the transform of the press animation.
    const { offsetWidth: width, offsetHeight: height } = control;
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.push(`target of ${width} x ${height}: "${name}"`);
    }
    const { left, right } = control.getBoundingClientRect();
    if ((left < -TOLERANCE || right > innerWidth + TOLERANCE) && !findScrollParent(control)) {
      problems.push(`overflowing control: "${name}"`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const block = node.parentElement!.closest<HTMLElement>('[dir=auto]');
    if (block?.checkVisibility({ opacityProperty: true })) checkText(node, block);
  }
  for (const control of document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)) {
    if (control.checkVisibility({ opacityProperty: true })) checkControl(control);
  }
  return [...new Set(problems)];
}
