import { expect, life, test } from './support/app';
import { expectSilence, expectSound, level } from './support/audio';

const SOFT = 0.3;
const expectSoft = (page) => expect.poll(async () => Math.abs((await level(page)) - SOFT)).toBeLessThan(0.08);
const expectFull = (page) => expectSound(page, 0.85);

test('the sound climbs from 30% to 100%', async ({ app, page }) => {
  await app.resume(life({ soundId: 'klaxon' }));
  await app.at('2027-02-02T09:45');
  await expectSound(page);
  expect(await level(page)).toBeLessThan(0.6);
  await page.clock.fastForward(30_000);
  await expectFull(page);
});

test('working on the task lowers the sound, for 15 s at a time and 2 minutes in all', async ({
  app,
  page,
}) => {
  await app.resume(life({ soundId: 'klaxon', rampUp: false, taskType: 'math' }));
  await app.at('2027-02-02T09:45');
  await app.tap('Stop');
  await expectFull(page);
  await app.tap('Erase');
  await expectSoft(page);
  for (let spells = 0; spells < 8; spells++) {
    await page.clock.fastForward(15_000);
    await expectFull(page);
    await app.tap('Erase');
  }
  await page.waitForTimeout(1000);
  expect(await level(page)).toBeGreaterThan(0.85);
});

test('Back, a link or a reload during problem 2 of 3 leaves it ringing at full volume, with nothing done', async ({
  app,
  page,
}) => {
  await app.resume(life({ soundId: 'klaxon', rampUp: false, taskType: 'math' }));
  await app.at('2027-02-02T09:45');
  for (const escape of [
    () => page.goBack(),
    () => app.tap('Back'),
    () => page.goto('settings'),
    () => page.reload(),
  ]) {
    await app.tap('Stop');
    await app.sees('Problem 1 of 3');
    await app.answer();
    await app.sees('Problem 2 of 3');
    await escape();
    await app.text('Good morning').click();
    await expectFull(page);
    await app.lacks('Alarm settings');
  }
});

test('a snooze at 07:30 for 10 minutes says 07:40 today, and warns when it will be late', async ({
  app,
  page,
}) => {
  await app.install();
  await app.onboard('23:45', '07:45', '07:00');
  await app.tap('Alarm settings');
  await app.choose('10 min');
  await app.at('2027-02-02T07:30');
  await app.tap(/^Snooze Until 07:40/);
  await app.sees('Next ring today at 07:40');
  await page.goto('./');
  await app.sees('Next ring today at 07:40');
  await page.clock.fastForward('10:00');
  await app.tap(/^Snooze Until 07:5\d, which makes this morning late/);
  await page.clock.fastForward('07:00');
  await app.wake();
  await app.sees('Late, but you’re up');
  await app.sees(/1[89] min after the first ring/);
});

test('a tap delivered twice gives one snooze and one result', async ({ app }) => {
  const twice = (name) => app.button(name).evaluate((button) => [button.click(), button.click()]);
  await app.resume(life({ maxSnoozes: 3 }));
  await app.at('2027-02-02T09:45');
  await twice(/^Snooze/);
  await app.at('2027-02-02T09:51');
  await expect(app.button(/^Snooze.*2 left/)).toBeVisible();
  await app.tap('Give up');
  await twice('Yes, give up');
  await app.sees('You stopped it without the task');
  await app.tap('Done');
  await app.tap('Progress');
  await app.figure('Missed days', '1');
});

test('drifting off the circle does not reset the hold', async ({ app, page }) => {
  await app.resume(life());
  await app.at('2027-02-02T09:45');
  await app.tap('Stop');
  await app.press();
  await page.mouse.move(10, 200, { steps: 5 });
  await page.clock.fastForward(10_000);
  await app.sees('You’re up on time');
});

test('a sound that finishes loading after the task stays silent; beeps stand in until then', async ({
  app,
  page,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/*.wav', async (route) => (await held, route.continue()));
  await app.resume(life());
  await app.at('2027-02-02T09:45');
  await expectSound(page);
  await app.wake();
  const loaded = page.waitForEvent('requestfinished');
  release();
  await loaded;
  await page.waitForTimeout(500);
  await expectSilence(page);
});

test('each sound can be previewed, and stops when the screen is left', async ({ app, page }) => {
  await app.resume(life(), 'settings');
  for (const sound of ['Dawn', 'Chimes', 'Pulse', 'Klaxon']) {
    await app.choose(sound);
    await app.tap('Preview sound');
    await expectSound(page, 0.5);
    await app.tap(sound === 'Klaxon' ? 'Back' : 'Stop preview');
    await expectSilence(page);
  }
});

test('if a screen crashes during a ring, it can still be stopped, and tomorrow rings', async ({
  app,
  page,
}) => {
  await app.resume(life({ taskType: 'math' }));
  await app.at('2027-02-02T09:45');
  await page.evaluate(() => {
    // The math task is the only screen that asks for one.
    const { random } = Math;
    Math.random = () => {
      if (new Error().stack.includes('entry-')) throw new Error('No problems today');
      return random();
    };
  });
  await app.tap('Stop');
  await app.sees('Something went wrong');
  await expectSound(page);
  expect(await app.audit()).toEqual([]);
  await app.tap('Stop the alarm');
  await app.tap('Yes, give up');
  await expectSilence(page);
  await app.at('2027-02-03T09:45');
  await expectSound(page);
});

test('if the rest of the app cannot be fetched, a ring can still be ended', async ({ app, page }) => {
  await page.route('**/screens-*.js', (route) => route.abort());
  await app.resume(life());
  await app.at('2027-02-02T09:45');
  await app.tap('Stop');
  for (let left = 3; left > 0; left--) await app.answer();
  await app.sees('You’re up on time');
});
