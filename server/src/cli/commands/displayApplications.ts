import { displayStatuses } from '@tiemloc/domain';
import { Option, type Command } from 'commander';
import { writeFile } from 'node:fs/promises';
import type {
  ApplicationQueue,
  Decision,
  DisplayApplication,
  DisplayPhoto,
} from '../../features/displayPartner/schemas';
import type { CliContext } from '../CliContext';
import { appendNextCursor, formatInstant, formatTable } from '../formatTable';

const BASE_PATH = '/operations/display-applications';
const NUMBER_HELP = "the application's number";

export function registerDisplayApplicationCommands(program: Command, { client, printResult }: CliContext): void {
  const displays = program.command('displays').description('review display partner applications');

  async function sendDecision(number: string, body: Decision): Promise<void> {
    const path = `${BASE_PATH}/${encodeURIComponent(number)}/decision`;
    const application = await client.request<DisplayApplication>('POST', path, { body });
    printResult(application, `Application ${application.number} is ${application.status}.`);
  }

  displays
    .command('list')
    .description('list applications, oldest first')
    .addOption(new Option('--status <status>', 'only this status').choices(displayStatuses).default('submitted'))
    .option('--limit <count>', 'applications to list (default: 50)')
    .option('--cursor <number>', 'only applications after this one')
    .action(async (query: { status: string; limit?: string; cursor?: string }) => {
      const page = await client.request<ApplicationQueue>('GET', BASE_PATH, { query });
      const table = formatTable(page.applications, {
        Number: application => application.number,
        Submitted: application => formatInstant(application.createdAt),
        Shop: application => application.shopName,
        Phone: application => application.phone,
        Address: application => application.address,
        Placement: application => application.placement,
      });
      printResult(page, appendNextCursor(table, 'More applications', page.nextCursor));
    });

  displays
    .command('photo')
    .description("save an application's shelf photo")
    .argument('<number>', NUMBER_HELP)
    .argument('<file>', 'the JPEG file to create; an existing file is not overwritten')
    .action(async (number: string, file: string) => {
      const photo = await client.request<DisplayPhoto>('GET', `${BASE_PATH}/${encodeURIComponent(number)}/photo`);
      await writeFile(file, photo.jpegBase64, { encoding: 'base64', flag: 'wx' });
      printResult({ file }, `Saved ${file}.`);
    });

  displays
    .command('approve')
    .description('approve a submitted application')
    .argument('<number>', NUMBER_HELP)
    .option('--benefit <text>', 'the benefit note that the owner sees')
    .action((number: string, { benefit }: { benefit?: string }) =>
      sendDecision(number, { status: 'approved', benefitNote: benefit }),
    );

  displays
    .command('activate')
    .description('mark an approved display as installed')
    .argument('<number>', NUMBER_HELP)
    .option('--benefit <text>', 'replace the benefit note')
    .action((number: string, { benefit }: { benefit?: string }) =>
      sendDecision(number, { status: 'active', benefitNote: benefit }),
    );

  displays
    .command('reject')
    .description('reject an application or end a display; the shop can apply again')
    .argument('<number>', NUMBER_HELP)
    .requiredOption('--reason <text>', 'the reason that the owner sees')
    .action((number: string, { reason }: { reason: string }) =>
      sendDecision(number, { status: 'rejected', rejectionReason: reason }),
    );
}
