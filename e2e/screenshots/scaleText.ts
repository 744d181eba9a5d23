/**
 * Runs in the page. Sizes text as a phone does and react-native-web does not: by `fontScale`, up to
 * `maxFontSizeMultiplier`, and then down to its width for `adjustsFontSizeToFit`.
 */
export function scaleText(fontScale: number): void {
  const styleSheet =
    document.getElementById('scaled-text') ??
    document.head.appendChild(Object.assign(document.createElement('style'), { id: 'scaled-text' }));
  const roots = Array.from(document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'));
  // Rewriting the rules repaints the page, which would keep a screenshot from becoming stable.
  const describeLayout = (): string =>
    [fontScale, ...roots.flatMap(root => [root.dataset.text, root.clientWidth, root.textContent])].join();
  if (styleSheet.dataset.layout === describeLayout()) {
    return;
  }
  styleSheet.textContent = '';

  const texts = roots.map(root => {
    const props = window.readNativeProps(root);
    const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const spans = [root, ...Array.from(root.querySelectorAll('span'))].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    return { root, spans, scale, fitScale: 1, shrinksToFit: props.adjustsFontSizeToFit };
  });

  function writeRules(): void {
    const rules = texts.flatMap(({ spans, scale, fitScale }, textIndex) =>
      spans.map(({ element, fontSize, lineHeight }, spanIndex) => {
        element.dataset.text = `${textIndex}-${spanIndex}`;
        return `[data-text="${element.dataset.text}"] {
          font-size: calc(${fontSize} * ${scale * fitScale}) !important;
          line-height: calc(${lineHeight} * ${scale}) !important;
        }`;
      }),
    );
    styleSheet.textContent = rules.join('\n');
  }

  writeRules();
  for (const text of texts.filter(({ shrinksToFit }) => shrinksToFit)) {
    const range = new Range();
    range.selectNodeContents(text.root);
    const widthRatio = text.root.getBoundingClientRect().width / range.getBoundingClientRect().width;
    // Glyph widths are rounded, so an exact fit could still end in an ellipsis.
    text.fitScale = widthRatio < 0.999 ? widthRatio * 0.97 : 1;
  }
  writeRules();
  styleSheet.dataset.layout = describeLayout();
}
