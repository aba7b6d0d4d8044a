import { TestLife } from '../tools/simulate/test-life';
import { expect, life, test } from './support/app';

test('each mistake is refused beside its field, with the cause', async ({ app, page }) => {
  await app.install();
  await app.tap('I understand');
  await app.fillPlan('soon', '10:00', '3:00');
  await app.tap('Save plan');
  await expect(page.getByLabel('Usual bedtime')).toHaveAccessibleDescription(/“soon” is not a time/);
  await expect(page.getByLabel('Usual bedtime')).toBeFocused();
  await expect(page.getByLabel('Goal wake time')).toHaveAccessibleDescription(
    /7 h earlier.*two plans in a row/,
  );
  await app.fillPlan('4', '10.00', '0700');
  await app.sees('That is 6 h a night');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(page.getByLabel('Usual wake time')).toHaveValue('10.00');
  await app.tap('Back');
  await app.tap('Leave');
  await app.sees('No plan yet');
});

test('a midnight bedtime is 00:00 on a 24-hour device', async ({ app }) => {
  await app.install();
  await app.onboard('00:15', '8:15', '7');
  await app.sees(/^Bedtime tonight00:00$/);
});

test.describe('on a 12-hour device', () => {
  test.use({ locale: 'en-US' });

  test('a bare bedtime gives a plausible night, and midnight is 12:00 AM', async ({ app, page }) => {
    await app.install();
    await app.tap('I understand');
    await app.fillPlan('11:30', '8', '7am');
    await expect(page.getByLabel('Usual bedtime')).toHaveAccessibleDescription(/11:30\sPM/);
    await app.fillPlan('12:15', '8', '7am');
    await app.sees(/bed 12:00\sAM, wake 7:45\sAM/);
  });

  test('a 2:00 PM bedtime with a 10:00 AM wake shows the 20 h and is refused', async ({ app, page }) => {
    await app.install();
    await app.tap('I understand');
    await app.fillPlan('2:00 PM', '10:00 AM', '7:00 AM');
    await app.tap('Save plan');
    await expect(page.getByLabel('Usual bedtime')).toHaveAccessibleDescription(/20 h of sleep/);
    await expect(app.heading('Your plan')).toBeVisible();
  });
});

test('Home left open at 23:50 says “today” and 8 h 35 min at 01:10', async ({ app }) => {
  await app.resume(life().at('2027-02-01T23:50'));
  await app.sees('Wake tomorrow');
  await app.at('2027-02-02T01:10');
  await app.sees(/^Wake today09:45$/);
  await app.sees('Alarm in 8 h 35 min');
});

test('an edit shows where it lands, keeps the history, and offers to start tomorrow', async ({
  app,
  page,
}) => {
  await app.resume(life({}, { successesPerStep: 1 }).wake(2));
  await app.tap('Plan');
  await expect(page.getByRole('listitem')).toHaveCount(12);
  await expect(page.getByRole('listitem', { name: /current/ })).toContainText('09:15');
  await app.tap('Edit');
  await page.getByLabel('Goal wake time').fill('06:00');
  await app.sees('Step 3: bed 01:15, wake 09:15');
  await app.fillPlan('03:00', '13:00', '08:00');
  await app.sees('Next alarm: today at 12:45');
  await app.flip('Start tomorrow instead');
  await app.sees('Next alarm: tomorrow at 12:45');
  await app.tap('Save plan');
  await app.tap('Back');
  await app.sees(/^Wake tomorrow12:45$/);
  await app.figure('Streak', '2');
});

test('a half-typed edit survives a ring', async ({ app, page }) => {
  await app.resume(life(), 'plan/edit');
  await page.getByLabel('Goal wake time').fill('6:3');
  await app.at('2027-02-02T09:45');
  await app.wake();
  await app.tap('Done');
  await expect(page.getByLabel('Goal wake time')).toHaveValue('6:3');
});

test('a pause lasts until Resume', async ({ app }) => {
  await app.resume(life(), 'plan');
  await app.tap('Pause');
  await app.tap('Pause until I resume');
  await app.tap('Back');
  await app.at('2027-02-02T09:50');
  await app.sees('Paused');
  await app.tap('Resume');
  await app.sees('Alarm in 23 h 55 min');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a pause until 20 July is stored and shown as the 20th, and ends by itself', async ({ app, page }) => {
    const lived = new TestLife({}, 'America/Los_Angeles');
    lived.act({ type: 'pause', until: null });
    lived.at('2027-07-10T03:00').act({ type: 'resume' });
    await app.resume(lived, 'plan');
    await app.tap('Pause');
    await page.getByRole('checkbox', { name: '20 July 2027' }).click();
    await app.tap('Pause until Tue 20 Jul');
    await page.goto('./');
    await app.sees('Paused until Tue 20 Jul');
    await app.at('2027-07-20T16:45');
    await app.sees('Wake target 09:45');
  });
});
