import { parseReportOptions } from '../report/options';
import { writeReport } from '../report/writeReport';

async function runCommand(): Promise<void> {
  // npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
  const options = parseReportOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  console.log(await writeReport(options));
}

// An unhandled signal would skip the exit listener that removes a partial file.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

runCommand().catch((error: Error) => {
  console.error(`report: ${error.message.split('\n')[0]}`);
  process.exitCode = 1;
});
