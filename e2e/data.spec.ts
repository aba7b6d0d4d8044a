import { expect, life, test } from './support/app';
import { expectSound } from './support/audio';
import { livedAWhile } from './support/tour';

test('a backup, re-saved by Windows, restores on a fresh install and rings', async ({ app, page }) => {
  await app.resume(livedAWhile({ soundId: 'pulse' }), 'data');
  const backup = await app.download(/^Back up to a file/);
  await page.goto('app.webmanifest');
  await page.evaluate(() => localStorage.clear());
  await page.goto('./');
  await app.tap('I understand');
  await app.tap('Restore a backup');
  await app.upload(Buffer.from(`\ufeff${backup.toString().replaceAll('\n', '\r\n')}`));
  await app.sees('Step 5 of 12, waking at 08:45');
  await app.sees('Mornings: 16 · Barcodes: 1');
  expect(await app.audit()).toEqual([]);
  await app.tap('Restore');
  await app.sees('The backup is restored.');
  await app.tap('Back');
  await app.figure('Streak', '8');
  await app.at('2027-02-18T08:45');
  await expectSound(page);
});

test('a cut-short, wrong or huge file, or a change of mind, changes nothing', async ({ app, page }) => {
  await app.resume(life().wake(), 'data');
  const backup = await app.download(/^Back up to a file/);
  const stored = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('sleep'))
        .sort(),
    );
  const before = await stored();
  for (const [file, message] of [
    [backup.subarray(0, 500), 'cut short'],
    [Buffer.from('{"name":"something else"}'), 'not a backup from this app'],
    [Buffer.alloc(11 * 2 ** 20, ' '), 'over 10 MB'],
  ]) {
    await app.upload(file);
    await app.sees(message);
  }
  await app.upload(backup);
  await app.tap('Cancel');
  expect(await stored()).toEqual(before);
});

test('the history exports as CSV', async ({ app }) => {
  await app.resume(life().wake(), 'data');
  expect((await app.download(/^Export history as CSV/)).toString()).toContain(
    '\r\n2027-02-02,1,09:45,09:46,1,success,after_ring,0,\r\n',
  );
});
