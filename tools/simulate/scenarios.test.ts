import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { playScenario } from './scenario';

const folder = join(__dirname, 'scenarios');

describe.each(readdirSync(folder))('%s', (file) => {
  const scenarios = JSON.parse(readFileSync(join(folder, file), 'utf8'));

  test.each(scenarios)('$name', async (scenario) => {
    const { looks } = await playScenario(scenario);
    const expected = scenario.steps.filter((step) => step.do === 'look').map((step) => step.expect ?? {});
    expect(looks).toMatchObject(expected);
  });
});
