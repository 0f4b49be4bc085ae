/** Buys the plan that the open paywall has chosen, and waits until the paywall has gone. */
export async function buyOnPaywall(app) {
  await app.button(/^Start 7-day free trial|^Buy for/).click();
  await app.page.getByRole('heading', { name: 'Unlock Pro' }).waitFor({ state: 'hidden' });
}

/** Buys Pro for life, so that a test may move the clock. It ends on the Library. */
export async function becomePro(app) {
  await app.launch('/pro');
  await app.page.getByRole('radio', { name: /Lifetime/ }).click();
  await buyOnPaywall(app);
}
