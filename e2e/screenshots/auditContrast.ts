/** Runs in the page. Lists the texts whose contrast with a plain background is below WCAG AA. */
export function auditContrast(texts: HTMLElement[]): string[] {
  const parseColor = (color: string): number[] => color.match(/[\d.]+/g)?.map(Number) ?? [];

  function blendColors([red = 0, green = 0, blue = 0, alpha = 1]: number[], background: number[]): number[] {
    return [red, green, blue].map((channel, index) => channel * alpha + (background[index] ?? 0) * (1 - alpha));
  }

  function calculateLuminance(color: number[]): number {
    const [red = 0, green = 0, blue = 0] = color
      .map(channel => channel / 255)
      .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  /** The ancestors of `text` and the positioned views behind it, nearest first. */
  function listLayers(text: HTMLElement): Element[] {
    const { x, y, width, height } = text.getBoundingClientRect();
    const isBehindText = (element: Element): boolean => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      return left <= x + width / 2 && x + width / 2 <= right && top <= y + height / 2 && y + height / 2 <= bottom;
    };
    const layers: Element[] = [];
    for (let ancestor: Element | null = text; ancestor; ancestor = ancestor.parentElement) {
      layers.push(ancestor);
      for (let sibling = ancestor.previousElementSibling; sibling; sibling = sibling.previousElementSibling) {
        if (isBehindText(sibling)) {
          layers.push(...[sibling, ...Array.from(sibling.querySelectorAll('*'))].filter(isBehindText).reverse());
        }
      }
    }
    return layers;
  }

  /** Returns undefined over a gradient or a picture. */
  function findBackground([layer, ...lowerLayers]: Element[]): number[] | undefined {
    if (!layer || layer instanceof SVGElement || getComputedStyle(layer).backgroundImage !== 'none') {
      return undefined;
    }
    const color = parseColor(getComputedStyle(layer).backgroundColor);
    const lowerColor = (color[3] ?? 1) === 1 ? color : findBackground(lowerLayers);
    return lowerColor && blendColors(color, lowerColor);
  }

  return texts.flatMap(text => {
    const background = findBackground(listLayers(text));
    if (!background || text.closest('[aria-disabled="true"]')) {
      return [];
    }
    const { color, fontSize } = getComputedStyle(text);
    const luminances = [blendColors(parseColor(color), background), background].map(calculateLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    const minRatio = parseFloat(fontSize) >= 24 ? 3 : 4.5;
    return ratio < minRatio ? [`text "${text.innerText.slice(0, 50)}" has a contrast of ${ratio.toFixed(2)}`] : [];
  });
}
