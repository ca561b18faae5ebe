/**
 * On a phone, a Modal inherits the theme's variables through React context. react-native-web
 * mounts it directly in the body, outside the element that defines them.
 */
export function shareThemeWithModals(): void {
  const observer = new MutationObserver(() => {
    const themeRoot = document.querySelector<HTMLElement>('#root [style*="--color-"]');
    if (!themeRoot) return;
    for (const name of Array.from(themeRoot.style).filter((key) => key.startsWith('--color-'))) {
      const value = themeRoot.style.getPropertyValue(name);
      document.documentElement.style.setProperty(name, value);
    }
  });
  observer.observe(document.body, { childList: true });
}
