import type { Contact } from '@/lib/contacts/contact-schema';
import type { AppDriver } from '@/test/e2e/support/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { buildPinnedContact } from '@/test/support/record-factories';

const LINE_HEIGHT = 44;

function launchSheet(app: AppDriver, fields: Partial<Contact> = {}) {
  const contacts = [buildPinnedContact({ id: 'dana', ...fields })];
  return app.launch({ path: '/contact/dana', records: { contacts } });
}

test('a name typed into a new sheet is stored by Close', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/contact/new?pinned=true' });
  await page.keyboard.type('Dana Ruiz');
  await app.tapButton('Close');
  await expect
    .poll(() => app.getStoredRecords('contacts'))
    .toMatchObject([{ name: 'Dana Ruiz', pinned: true }]);
});

test('an autosave moves neither the text nor the caret', async ({
  app,
  page,
}) => {
  await launchSheet(app, { role: 'architect' });
  const role = page.getByLabel('Role');
  await role.press('Home');
  await page.keyboard.type(' Lead ');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.keyboard.type('naval ');
  await expect(role).toHaveValue(' Lead naval architect');
});

test('notes grow by whole ruled lines', async ({ app, page }) => {
  await launchSheet(app);
  const notes = page.getByLabel('Notes');
  await notes.fill('One\nTwo\nThree');
  expect((await notes.boundingBox())?.height).toBe(3 * LINE_HEIGHT);
});

test('a birthday entered in New York is the same day in Auckland', async ({
  app,
  page,
  session,
}) => {
  const setTimeZone = (timezoneId: string) =>
    session.send('Emulation.setTimezoneOverride', { timezoneId });
  await setTimeZone('America/New_York');
  await launchSheet(app);
  await app.tapButton(/^Birthday/);
  await page.getByLabel('Date').fill('1990-12-09');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await setTimeZone('Pacific/Auckland');
  await app.restart();
  await app.tapButton('Birthday, 9 December 1990');
  await expect(page.getByLabel('Date')).toHaveValue('1990-12-09');
});

test('closing a nameless sheet with a phone number requires confirmation', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/contact/new' });
  await page.getByLabel('Phone').fill('020 7946 0958');
  await app.tapButton('Close');
  await app.tapButton('Discard');
  await expect(page.getByLabel('Phone')).toHaveCount(0);
});

test('Show on board closes the sheet and opens the Board', async ({
  app,
  page,
}) => {
  await launchSheet(app);
  await app.tapButton('Show on board');
  await expect(
    page.getByRole('tab', { name: 'Board', selected: true }),
  ).toBeVisible();
});

test('the longest notes fit in the space above a keyboard at 320 × 568', async ({
  app,
  page,
}) => {
  const heightAboveKeyboard = 568 - 260;
  await page.setViewportSize({ width: 320, height: 568 });
  await launchSheet(app, { notes: 'Loves sailing. '.repeat(300) });
  const closeBox = (await page
    .getByRole('button', { name: 'Close' })
    .boundingBox())!;
  const notesBox = (await page.getByLabel('Notes').boundingBox())!;
  expect(closeBox.y + closeBox.height + notesBox.height).toBeLessThan(
    heightAboveKeyboard,
  );
});

test('the toolbar shows the name once the sheet is scrolled', async ({
  app,
  page,
  touch,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchSheet(app);
  await touch.drag({ x: 24, y: 500 }, { x: 24, y: 200 });
  await expect(
    page.getByRole('heading', { name: 'Dana Ruiz' }),
  ).toBeInViewport();
});

test('Show on board from a sheet above the Index leaves one set of tabs', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'sample', path: '/contacts' });
  await app.tapButton(/^Dana Ruiz/);
  await app.tapButton('Show on board');
  await expect(
    page.getByRole('tab', { name: 'Board', selected: true }),
  ).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(
    1,
  );
});
