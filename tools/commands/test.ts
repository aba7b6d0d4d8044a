import { main, run } from './run';

main(() => {
  run('eslint . --max-warnings 0');
  run('prettier --check . --log-level warn');
  run('tsc --noEmit');
  run('knip --no-config-hints');
  run('jest');
  run('tsx tools/commands/build-web.ts --if-stale');
  run('playwright test');
});
