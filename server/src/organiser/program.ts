import path from 'node:path';
import {roleSchema, type Role} from '@foyer/contract';
import {Argument, Command, CommanderError} from 'commander';
import type {Transaction} from '../platform/database';
import {describeError} from '../platform/errors';
import {grantRole, revokeAddress} from './access';
import {
  createColumnOption,
  createDryRunOption,
  createSheetOption,
  parseEmailArgument,
} from './arguments';
import {InputError} from './diagnostics';
import {confirmErasure, erasePersonalData} from './erasure';
import {importEvent} from './event';
import {executeOperation, type OrganiserServices} from './execution';
import {importProgramme} from './programme/importProgramme';
import {exportResults} from './results';
import {importSponsors} from './sponsors/importSponsors';
import {importTickets} from './tickets/importTickets';

type Importer<Options> = (
  transaction: Transaction,
  filePath: string,
  options: Options,
  now: Date,
) => Promise<string[]>;

function addImportCommands(
  program: Command,
  services: OrganiserServices,
): void {
  function addImportCommand<Options>(
    name: string,
    importFile: Importer<Options>,
  ): Command {
    return program
      .command(`${name} <file>`)
      .addOption(createDryRunOption())
      .action((file: string, options: Options & {dryRun?: boolean}) => {
        const filePath = path.resolve(services.workingDirectory, file);
        return executeOperation(services, options, (transaction, now) =>
          importFile(transaction, filePath, options, now),
        );
      });
  }

  addImportCommand('event', importEvent).description(
    'set the event’s details from a JSON file',
  );
  addImportCommand('programme', importProgramme)
    .description('import sessions from CSV, XLSX, Sessionize, pretalx or frab')
    .addOption(createColumnOption())
    .addOption(createSheetOption());
  addImportCommand('tickets', importTickets)
    .description('import a seller’s export or a guest list, as CSV or XLSX')
    .addOption(createColumnOption())
    .addOption(createSheetOption())
    .option('--list <name>', 'keep this file’s tickets apart from other files’')
    .option('--revoke-missing', 'revoke tickets that the file omits');
  addImportCommand('sponsors', importSponsors)
    .description('import sponsors and their logos from CSV or XLSX')
    .addOption(createColumnOption())
    .addOption(createSheetOption())
    .option('--remove-missing', 'remove sponsors that the file omits');
}

function addAccessCommands(
  program: Command,
  services: OrganiserServices,
): void {
  program
    .command('role')
    .description('set a person’s role; staff get a ticket if they have none')
    .argument('<email>', 'their sign-in address', parseEmailArgument)
    .addArgument(new Argument('<role>').choices(roleSchema.options))
    .option('--sponsor <name>', 'the sponsor that they represent')
    .action((email: string, role: Role, {sponsor}: {sponsor?: string}) =>
      executeOperation(services, {}, (transaction, now) =>
        grantRole(transaction, {email, role, sponsorName: sponsor}, now),
      ),
    );
  program
    .command('revoke')
    .description('revoke every ticket of an address and sign its holder out')
    .argument('<email>', 'their sign-in address', parseEmailArgument)
    .action((email: string) =>
      executeOperation(services, {}, (transaction, now) =>
        revokeAddress(transaction, email, now),
      ),
    );
}

function addPostEventCommands(
  program: Command,
  services: OrganiserServices,
): void {
  program
    .command('export <directory>')
    .description('write the questions and poll totals as CSV')
    .action((directory: string) =>
      executeOperation(services, {}, transaction =>
        exportResults(
          transaction,
          path.resolve(services.workingDirectory, directory),
        ),
      ),
    );
  program
    .command('erase')
    .description('remove all personal data after the event')
    .option('--yes', 'confirm without being asked')
    .action(async ({yes: isConfirmed}: {yes?: boolean}) => {
      if (!isConfirmed) {
        await confirmErasure(services.readAnswer);
      }
      await executeOperation(services, {}, erasePersonalData);
    });
}

/** Runs one command and resolves to its exit code. */
export async function runOrganiser(
  commandArguments: string[],
  services: OrganiserServices,
): Promise<number> {
  const {writeOutput, writeError} = services;
  const program = new Command('organiser')
    .description('Manages the Foyer event in the database at DATABASE_URL.')
    .configureOutput({writeOut: writeOutput, writeErr: writeError})
    .exitOverride();
  addImportCommands(program, services);
  addAccessCommands(program, services);
  addPostEventCommands(program, services);

  try {
    await program.parseAsync(commandArguments, {from: 'user'});
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    writeError(
      error instanceof InputError
        ? `${error.message}\nNothing was changed.\n`
        : `The command failed. ${describeError(error)}\n`,
    );
    return 1;
  }
}
