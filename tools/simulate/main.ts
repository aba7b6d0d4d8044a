import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { playScenario, type Scenario } from './scenario';

async function simulate(file: string | undefined): Promise<void> {
  if (file === undefined) throw new Error('usage: npm run -s simulate -- FILE');
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  const scenarios: unknown = JSON.parse(new TextDecoder().decode(bytes));
  if (!Array.isArray(scenarios)) throw new Error(`${file} must hold a list of scenarios`);
  for (const scenario of scenarios as Scenario[]) {
    const { looks } = await playScenario(scenario).catch((error: Error) => {
      throw new Error(`${scenario.name}: ${error.message}`);
    });
    console.log(JSON.stringify({ name: scenario.name, looks }));
  }
}

simulate(process.argv[2]).catch((error: Error) => {
  console.error(`simulate: ${error.message}`);
  process.exitCode = 1;
});
