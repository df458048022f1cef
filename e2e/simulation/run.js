import { program } from 'commander';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { simulate } from './simulate.js';

const wholeNumber = (text) =>
  z.coerce.number().int().min(1).safeParse(text).data ?? program.error(`"${text}" is not a count.`);

program
  .name('npm run simulate --')
  .argument('[seeds]', 'how many seeds to run', wholeNumber, 100)
  .option('--from <seed>', 'the first seed', wholeNumber, 1)
  .option('--trace', 'print every act, and a failure in full')
  .option('--bail', 'stop at the first failure')
  .action(async (count, { from, trace, bail }) => {
    const totals = { passed: 0, failed: 0, shifts: 0, invoices: 0, settlements: 0 };
    for (let seed = from; seed < from + count && !(bail && totals.failed); seed += 1) {
      try {
        const sheets = await simulate(seed, trace && console.log);
        totals.passed += 1;
        totals.shifts += sheets.length;
        totals.invoices += sumBy(sheets, 'invoices.length');
        totals.settlements += sumBy(sheets, 'settlements.length');
      } catch (error) {
        totals.failed += 1;
        console.log(`Seed ${seed} failed:`, trace ? error : error.message.split('\n')[0]);
        console.log(`  npm run simulate -- 1 --from ${seed} --trace`);
      }
    }
    console.log(
      Object.entries(totals)
        .map(([name, total]) => `${total} ${name}`)
        .join(', '),
    );
    process.exitCode = totals.failed > 0 ? 1 : 0;
  });

await program.parseAsync();
