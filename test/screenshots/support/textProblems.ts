/**
 * Runs in the page. Describes each visible text that overflows its box or the screen, is
 * truncated, breaks inside a word, or is not in the current language.
 */
export function listTextProblems(): string[] {
  const tolerance = 1.5;
  // The 80-character names of the specs, which the app truncates by design.
  const longNamePattern = /Puthenpurackal/;
  const rawKeyPattern = /\{\{|^[a-z]+(_[a-z]+)+$/;
  // The import guide names these columns in English in every language.
  const csvColumnNames = ['Name', 'Notes'];

  function listTextNodes(element: Element): Text[] {
    return [...element.childNodes].flatMap(node =>
      node instanceof Text ? node : listTextNodes(node as Element),
    );
  }

  function getTextBounds(element: Element): DOMRect {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  }

  /** Horizontal scrolling and swiping move text out of its ancestors by design. */
  function overflowsAncestor(element: Element): boolean {
    // A positioned label, such as a chart's, is wider than its text and may use the card's padding.
    const isPositioned = getComputedStyle(element).position === 'absolute';
    const {left, right} = isPositioned
      ? getTextBounds(element)
      : element.getBoundingClientRect();
    const maxOverflow = isPositioned ? 16 : tolerance;
    for (let box = element.parentElement; box; box = box.parentElement) {
      const {overflowX, transform, display} = getComputedStyle(box);
      if (overflowX === 'auto' || new DOMMatrix(transform).e !== 0) {
        return false;
      }
      const bounds = box.getBoundingClientRect();
      const overflow = Math.max(bounds.left - left, right - bounds.right);
      if (display !== 'contents' && overflow > maxOverflow) {
        return true;
      }
    }
    return false;
  }

  function isClipped(element: Element): boolean {
    const {fontSize, whiteSpace} = getComputedStyle(element);
    if (whiteSpace === 'nowrap') {
      // A fraction of a pixel is enough for an ellipsis, and `scrollWidth` is rounded.
      return (
        getTextBounds(element).width >
        element.getBoundingClientRect().width + 0.05
      );
    }
    return (
      element.scrollWidth > element.clientWidth + tolerance ||
      element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2
    );
  }

  function hasBrokenWord(node: Text): boolean {
    const range = document.createRange();
    return [...node.data.matchAll(/[^\s\-–/\u200b]+/g)].some(word => {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineTops = [...range.getClientRects()].map(({top}) => top);
      return Math.max(...lineTops) - Math.min(...lineTops) > tolerance;
    });
  }

  function isUntranslated({data}: Text): boolean {
    return (
      rawKeyPattern.test(data) ||
      window.preview.isTranslationMissing(data) ||
      window.preview.retranslateText(data) !== data
    );
  }

  // An open sheet covers the screen, which has its own capture.
  const scope =
    [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
  return [...scope.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter(element => element.checkVisibility({visibilityProperty: true}))
    .filter(element => !/^\p{Co}*$/u.test(element.textContent))
    .flatMap(element => {
      const text = element.textContent;
      const nodes = listTextNodes(element);
      const isLongName = longNamePattern.test(text);
      return [
        overflowsAncestor(element) && 'overflows its container',
        !isLongName && isClipped(element) && 'is clipped',
        nodes.some(hasBrokenWord) && 'breaks inside a word',
        !csvColumnNames.includes(text) &&
          nodes.some(isUntranslated) &&
          'is not translated',
      ]
        .filter(Boolean)
        .map(problem => `'${text}' ${problem}`);
    });
}
