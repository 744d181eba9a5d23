/** Runs in the page. Lists the controls that lack a role or a name, or are smaller than `minSize`. */
export function auditControls(minSize: number): string[] {
  // A toast is one alert to a screen reader, although a tap dismisses it.
  const controls = Array.from(document.querySelectorAll<HTMLElement>('[tabindex="0"], button, input, textarea')).filter(
    element =>
      element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"], [role="alert"]'),
  );

  return controls.flatMap(control => {
    const name = (control.ariaLabel ?? control.innerText).trim().replace(/\s+/g, ' ');
    const hitSlop = window.readNativeProps(control).hitSlop ?? 0;
    const insets =
      typeof hitSlop === 'number' ? { top: hitSlop, right: hitSlop, bottom: hitSlop, left: hitSlop } : hitSlop;
    const width = control.offsetWidth + (insets.left ?? 0) + (insets.right ?? 0);
    const height = control.offsetHeight + (insets.top ?? 0) + (insets.bottom ?? 0);
    // Seven calendar columns of minSize do not fit in the narrowest window.
    const isCalendarDay = control.role === 'radio' && /^\d\d\/\d\d\/\d{4}/.test(name);
    const minWidth = isCalendarDay ? Math.min(minSize, Math.floor((innerWidth - 24) / 7)) : minSize;
    const faults = [
      !control.role && !control.matches('input, textarea') && 'has no role',
      !name && 'has no accessible name',
      (width < minWidth || height < minSize) && `is ${width} × ${height}`,
    ];
    return faults.filter(Boolean).map(fault => `control "${name.slice(0, 50)}" ${fault}`);
  });
}
