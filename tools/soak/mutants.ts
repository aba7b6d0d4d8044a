// Breaks a copy of the source in one way at a time, to show that the simulation notices.
import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { main } from '../commands/run';

const COPY = '.cache/mutant';

const MUTANTS: [fault: string, file: string, ...edits: [from: string, to: string][]][] = [
  ['The 12-hour rule is dropped', 'domain/holds.ts', ['QUIET_SPAN = 12 * HOUR', 'QUIET_SPAN = 1']],
  [
    'A change of clocks is ignored',
    'domain/time.ts',
    ['if (offsetThen === offsetBefore) return first;', 'return first;'],
  ],
  [
    'A miss restarts the plan',
    'domain/morning.ts',
    ["{ plan: state.plan, gain: 'none'", "{ plan: { ...state.plan, currentStep: 0 }, gain: 'none'"],
  ],
  [
    'A ring has no end',
    'phone/player.ts',
    ["later(now, RING_LIMIT), kind: 'end'", "later(now, 99 * RING_LIMIT), kind: 'end'"],
  ],
  ['Giving up is refused', 'domain/morning-actions.ts', ['unanswered(state, now, { gaveUp: true })', 'null']],
  ['Events are taken as they come', 'domain/catch-up.ts', ['.sort((a, b) => a.number - b.number)', '']],
  [
    'A replayed morning is logged again',
    'domain/catch-up.ts',
    ['plan === null || seen ||', 'plan === null ||'],
  ],
  ['A stale schedule cancels a new ring', 'phone/player.ts', ['event.number > schedule.readUpTo', 'false']],
  ['The alarm shows as set unaccepted', 'engine/engine.ts', ["promised && this.arm === 'accepted'", 'true']],
  ['A change is saved but not armed', 'engine/engine.ts', ['report.schedule?.memo === memo &&', '']],
  [
    'Events are acknowledged with no copy of what they led to',
    'engine/engine.ts',
    [
      'this.texts(), memo)',
      'this.texts(), this.store.memo.replace(\'"revision":\', \'"revision":0,"was":\'))',
    ],
    ['report.schedule?.memo === memo &&', "report.schedule?.memo.replace('0,\"was\":', '') === memo &&"],
  ],
  [
    'The commit leaves out its results',
    'storage/store.ts',
    [
      'const text = JSON.stringify(this.head);',
      'const text = JSON.stringify({ ...this.head, ledger: { ...this.head.ledger, tail: [] } });',
    ],
  ],
  [
    'Results are written before the commit',
    'storage/store.ts',
    [
      'if (!this.headSaved) this.writeHead();',
      'this.journal.write(this.head.ledger); if (!this.headSaved) this.writeHead();',
    ],
  ],
];

main(() => {
  let survivors = 0;
  for (const [fault, file, ...edits] of MUTANTS) {
    rmSync(COPY, { recursive: true, force: true });
    for (const part of ['src', 'tools', 'tsconfig.json']) cpSync(part, join(COPY, part), { recursive: true });
    const path = join(COPY, 'src', file);
    for (const [from, to] of edits) {
      const source = readFileSync(path, 'utf8');
      if (!source.includes(from)) throw new Error(`“${fault}” no longer applies: ${file} has no “${from}”.`);
      writeFileSync(path, source.replace(from, to));
    }
    const { stderr } = spawnSync('tsx tools/soak/main.ts --mornings 100000 --no-shrink', {
      cwd: COPY,
      shell: true,
      encoding: 'utf8',
    });
    const broken = /Broken: ([^.]+)/.exec(stderr)?.[1];
    console.log(`${fault}: ${broken === undefined ? `NOT CAUGHT ${stderr}` : `caught by “${broken}”`}`);
    survivors += Number(broken === undefined);
  }
  rmSync(COPY, { recursive: true });
  console.log(`${MUTANTS.length - survivors} of ${MUTANTS.length} caught.`);
  process.exitCode = Number(survivors > 0);
});
