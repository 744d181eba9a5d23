import { normalizePhone } from '@tiemloc/domain';
import type { Command } from 'commander';
import type { DeletionRequestList } from '../../features/account/schemas';
import type { CliContext } from '../CliContext';
import { formatInstant, formatTable } from '../formatTable';

const BASE_PATH = '/operations/account-deletions';

export function registerDeletionCommands(program: Command, { client, printResult }: CliContext): void {
  const deletions = program.command('deletions').description("list and cancel owners' account deletion requests");

  deletions
    .command('list')
    .description('list the locked accounts, earliest deletion first')
    .action(async () => {
      const list = await client.request<DeletionRequestList>('GET', BASE_PATH);
      const table = formatTable(list.requests, {
        Phone: request => request.phone,
        Shop: request => request.shopName,
        Requested: request => formatInstant(request.requestedAt),
        Due: request => formatInstant(request.dueAt),
      });
      printResult(list, table);
    });

  deletions
    .command('cancel')
    .description('cancel a request before it is due, and unlock the account')
    .argument('<phone>', "the owner's phone number")
    .action(async (phone: string) => {
      const accountPhone = normalizePhone(phone);
      if (accountPhone === null) {
        throw new Error(`phone ${phone} is not a Vietnamese mobile number`);
      }
      // The write names the user by id, which keeps the phone number out of the audit log.
      const headers = { 'Account-Phone': accountPhone };
      const { requests } = await client.request<DeletionRequestList>('GET', BASE_PATH, { headers });
      const request = requests.find(candidate => candidate.phone === accountPhone);
      if (!request) {
        throw new Error(`No deletion request exists for phone ${phone}`);
      }
      await client.request('POST', `${BASE_PATH}/${request.userId}/cancel`);
      printResult(request, `Cancelled the deletion of ${request.phone}. The owner can sign in again.`);
    });
}
