/** public/index.html gives the attribute its effect. */
export function overrideSystemScheme(scheme: 'light' | 'dark' | undefined): void {
  document.documentElement.dataset.theme = scheme ?? '';
}
