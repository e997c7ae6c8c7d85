import { program, type Command } from 'commander';
import path from 'node:path';
import { openDatabase } from '../db/database';
import { BUNDLE_FILE_NAME, FESTIVAL_DIRECTORY } from '../paths.constants';
import { readServerConfig, reportFatalError } from '../process';
import { createServices, type Services } from '../services';
import { exportWorkbook } from '../services/export.service';
import { runPasswordCommand, type PasswordOptions } from './account.command';
import { runBackupCommand, runRestoreCommand } from './backup.command';
import {
  REPLACEABLE_SHEETS,
  runBuildCommand,
  type SheetOptions,
} from './build.command';
import { runExportStaticCommand, runShipCommand } from './distribution.command';
import { writeFileAtomically } from './output';
import { runPublishCommand } from './publish.command';

async function runWithServices(
  runCommand: (services: Services) => Promise<void> | void,
): Promise<void> {
  const database = openDatabase(readServerConfig().database.path);
  try {
    await runCommand(await createServices(database));
  } finally {
    database.close();
  }
}

function addSheetCommand(name: string): Command {
  const command = program
    .command(`${name} <folder>`)
    .option('--accept-categories', 'use every suggested category');
  REPLACEABLE_SHEETS.forEach(kind =>
    command.option(`--${kind} <file>`, `use this file as the ${kind} sheet`),
  );
  return command;
}

program.name('npm run content --').showHelpAfterError();

addSheetCommand('build')
  .description('turn a folder of sheets into a bundle')
  .requiredOption('--out <file>', 'where to write the bundle')
  .action(runBuildCommand);

addSheetCommand('publish')
  .description('publish a folder of sheets as the whole festival')
  .action((directory: string, options: SheetOptions) =>
    runWithServices(services =>
      runPublishCommand(services, directory, options),
    ),
  );

program
  .command('export <file>')
  .description('save the live release as an .xlsx workbook')
  .action((filePath: string) =>
    runWithServices(async ({ publisher }) =>
      writeFileAtomically(
        filePath,
        await exportWorkbook(publisher.getLiveRelease().content),
      ),
    ),
  );

program
  .command('export-static <folder>')
  .description('write the web guide and the live release as static files')
  .action((outputDirectory: string) =>
    runWithServices(services =>
      runExportStaticCommand(services, readServerConfig(), outputDirectory),
    ),
  );

program
  .command('ship')
  .description(
    'download the live release from content.url as the copy that ships in the app',
  )
  .option(
    '--out <file>',
    'where to write it',
    path.join(FESTIVAL_DIRECTORY, BUNDLE_FILE_NAME),
  )
  .action((options: { out: string }) =>
    runShipCommand(readServerConfig().content.url, options.out),
  );

program
  .command('backup <file>')
  .description('copy the database, also while the service runs')
  .action((filePath: string) =>
    runBackupCommand(readServerConfig().database.path, filePath),
  );

program
  .command('restore <file>')
  .description(
    'replace the database with a backup, while the service is stopped',
  )
  .action((filePath: string) =>
    runRestoreCommand(readServerConfig().database.path, filePath),
  );

const account = program
  .command('account')
  .description('manage who can sign in to the desk');

for (const [name, method, description] of [
  ['add', 'addAccount', 'add an account and print its password'],
  ['reset', 'resetPassword', 'give an account a new password and sign it out'],
] as const) {
  account
    .command(`${name} <username>`)
    .description(description)
    .option(
      '--password-stdin',
      'read the password from standard input instead of generating one',
    )
    .action((username: string, options: PasswordOptions) =>
      runWithServices(({ accounts }) =>
        runPasswordCommand(
          password => accounts[method](username, password),
          options,
        ),
      ),
    );
}

account
  .command('remove <username>')
  .description('remove an account and sign it out')
  .action((username: string) =>
    runWithServices(({ accounts }) => accounts.removeAccount(username)),
  );

account
  .command('list')
  .description('print every username')
  .action(() =>
    runWithServices(({ accounts }) =>
      accounts.listUsernames().forEach(username => console.log(username)),
    ),
  );

// npm runs scripts in the repository's root; paths are relative to where it was called.
process.chdir(process.env.INIT_CWD ?? '.');
await program.parseAsync().catch(reportFatalError);
