export async function openSearch(app) {
  await app.tab('Search').click();
  const field = app.page.getByRole('searchbox', { name: 'Search the books' });
  const answer = (query) => app.page.getByTestId(`answer:${query}`);
  return {
    field,
    filter: (name) => app.page.getByRole('radio', { name }).click(),
    /** The rows on screen once `query` has been answered. */
    async rowsFor(query) {
      await field.fill(query);
      await answer(query).waitFor();
      return answer(query).locator('[role=button]:not([role=group] *)');
    },
  };
}
