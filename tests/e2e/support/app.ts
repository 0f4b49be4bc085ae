/** Drives the app as a user does. Screens under the top one stay in the page, hidden. */
export function driveApp(page, origin) {
  const visible = (locator) => locator.filter({ visible: true });
  const button = (name) =>
    page.getByRole('button', { name, exact: typeof name === 'string' }).first();
  const tab = (name) => page.getByRole('tab', { name, exact: true });

  return {
    page,
    origin,
    button,
    tab,
    text: (text) => visible(page.getByText(text)).first(),

    /** A first launch: the disclaimer, then the install. */
    async install() {
      await page.goto(origin);
      await button('I understand').click();
      await tab('Library').waitFor({ timeout: 120_000 });
    },

    /** Starts the app again, at `path`. */
    launch: (path = '/') => page.goto(origin + path),

    async openSection(id, params = {}) {
      await page.goto(`${origin}/section/${encodeURIComponent(id)}?${new URLSearchParams(params)}`);
      await button('Next section').waitFor();
    },
  };
}
