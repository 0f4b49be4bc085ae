import { expect, test } from './support/test';

const link = (page, name) => page.getByRole('link', { name }).first();

async function copied({ page, text, button }, words) {
  await text(words).click({ delay: 700 });
  await button('Copy').click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('appendices, closing text and Title 49 are reached and cited exactly', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  await test.step('Title 49 has a heading of its own', async () => {
    await app.button('Part 830, NTSB reports').click();
    await app.text(/49\sCFR\s§§\s830\.5–830\.6/).click();
    await app.text('Immediate notification.').click();
    expect(await copied(app, /^Flight control system malfunction/)).toContain(
      '— 49 CFR § 830.5(a)(1), edition of',
    );
  });

  await test.step('a reference opens the section of the appendix that it names', async () => {
    await app.openSection('14CFR-91.157');
    await link(page, /^appendix\sD/).click();
    await app.button('Go there').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.text(/Locations at which fixed-wing Special VFR/)).toBeInViewport();
    expect(await copied(app, /^Buffalo, NY/)).toContain(
      '— 14 CFR Part 91, Appendix D, Section 3, ',
    );
  });

  await test.step('text that closes a list is cited as the section', async () => {
    await app.openSection('14CFR-91.303', { path: '(f)' });
    expect(await copied(app, /^For the purposes of this section/)).toContain('— 14 CFR § 91.303, ');
  });

  await test.step('degrees are shown as degrees', async () => {
    await app.openSection('AIM-3-1-5');
    await expect(app.text('0° to 179°')).toBeVisible();
  });
});
