/** Runs in the page. Lists the texts that leave their container or the window, or that wrap inside a word. */
export function auditTextLayout(texts: HTMLElement[]): string[] {
  const TOLERANCE = 1.5;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  function isOverflowing(text: HTMLElement, { overflow, start, end }: (typeof AXES)[number]): boolean {
    const bounds = text.getBoundingClientRect();
    let isInFlow = getComputedStyle(text).position !== 'absolute';
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style[overflow] === 'auto' || style[overflow] === 'scroll') {
        return false;
      }
      const isPainted = style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderTopWidth !== '0px';
      const limits = parent.getBoundingClientRect();
      const isOutside = bounds[start] < limits[start] - TOLERANCE || bounds[end] > limits[end] + TOLERANCE;
      if (isOutside && (style[overflow] !== 'visible' || (isPainted && isInFlow))) {
        return true;
      }
      isInFlow &&= style.position !== 'absolute';
    }
    return false;
  }

  function hasWrappedWord(text: HTMLElement): boolean {
    const textNodes = Array.from(text.childNodes).filter(node => node instanceof Text);
    return textNodes.some(node =>
      // A longer run is a code or an address, which has to wrap somewhere.
      Array.from(node.data.matchAll(/(?<![\p{L}\d.])[\p{L}\d.]{2,15}(?![\p{L}\d.])/gu)).some(word => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return new Set(Array.from(range.getClientRects(), ({ top }) => Math.round(top))).size > 1;
      }),
    );
  }

  return texts.flatMap(text => {
    const faults = [
      AXES.some(axis => isOverflowing(text, axis)) && 'overflows its container',
      hasWrappedWord(text) && 'wraps inside a word',
      /^\S*\d\s₫$/.test(text.innerText) && text.scrollWidth > text.clientWidth && 'is a truncated amount',
    ];
    return faults.filter(Boolean).map(fault => `text "${text.innerText.slice(0, 50)}" ${fault}`);
  });
}
