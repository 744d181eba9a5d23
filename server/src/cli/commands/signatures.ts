import { formatVnd } from '@tiemloc/domain';
import type { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import type { SignaturePackage, SignatureRequest, SignatureVerification } from '../../features/signatures/schemas';
import type { CliContext } from '../CliContext';
import { formatInstant, formatTable } from '../formatTable';

const PACKAGES_PATH = '/operations/signature-packages';
const REQUESTS_PATH = '/operations/signature-requests';

const requestColumns = {
  ID: (request: SignatureRequest) => request.id,
  Submitted: (request: SignatureRequest) => formatInstant(request.createdAt),
  'Legal name': (request: SignatureRequest) => request.legalName,
  'Tax code': (request: SignatureRequest) => request.taxCode,
  'ID number': (request: SignatureRequest) => request.idNumber,
  Package: (request: SignatureRequest) => request.package,
  Price: (request: SignatureRequest) => formatVnd(request.priceVnd),
  Status: (request: SignatureRequest) => request.status,
};

function registerPackageCommands(signatures: Command, { client, printResult }: CliContext): void {
  signatures
    .command('packages')
    .description('list all packages')
    .action(async () => {
      const result = await client.request<{ packages: SignaturePackage[] }>('GET', PACKAGES_PATH);
      const table = formatTable(result.packages, {
        ID: row => row.id,
        Months: row => row.monthCount,
        Price: row => formatVnd(row.priceVnd),
        'List price': row => formatVnd(row.listPriceVnd),
        Offered: row => row.isOffered,
      });
      printResult(result, table);
    });

  signatures
    .command('set-package')
    .description('create or replace a package')
    .argument('<id>', 'lowercase letters, digits and hyphens, such as 1-year')
    .requiredOption('--months <count>', 'the term of the certificate', Number)
    .requiredOption('--price <vnd>', 'what the owner pays', Number)
    .option('--list-price <vnd>', 'the usual price, shown struck through (default: the price)', Number)
    .option('--withdrawn', 'hide the package from owners')
    .action(async (id: string, options: { months: number; price: number; listPrice?: number; withdrawn?: true }) => {
      const { months, price, listPrice = price, withdrawn } = options;
      const body = { monthCount: months, priceVnd: price, listPriceVnd: listPrice, isOffered: !withdrawn };
      const result = await client.request('PUT', `${PACKAGES_PATH}/${encodeURIComponent(id)}`, { body });
      printResult(result, `Saved package ${id}.`);
    });
}

function registerRequestCommands(signatures: Command, { client, printResult }: CliContext): void {
  const sendAction = <Body>(id: string, action: string, body?: object): Promise<Body> =>
    client.request('POST', `${REQUESTS_PATH}/${encodeURIComponent(id)}/${action}`, { body });

  signatures
    .command('list')
    .description('list the 200 oldest requests')
    .option('--status <status>', 'submitted, verifying, active or rejected (default: the first two)')
    .action(async ({ status }: { status?: string }) => {
      const result = await client.request<{ requests: SignatureRequest[] }>('GET', REQUESTS_PATH, {
        query: { status },
      });
      printResult(result, formatTable(result.requests, requestColumns));
    });

  signatures
    .command('verify')
    .description("start the verification, and print the whole ID number and the owner's phone")
    .argument('<id>', "the request's id")
    .action(async (id: string) => {
      const result = await sendAction<SignatureVerification>(id, 'verify');
      printResult(result, formatTable([result], { ...requestColumns, Phone: row => row.ownerPhone }));
    });

  signatures
    .command('reject')
    .description('reject a request')
    .argument('<id>', "the request's id")
    .requiredOption('--reason <text>', 'shown to the owner')
    .action(async (id: string, { reason }: { reason: string }) => {
      printResult(await sendAction(id, 'reject', { reason }), `Rejected request ${id}.`);
    });

  signatures
    .command('activate')
    .description("activate a request by installing the shop's certificate")
    .argument('<id>', "the request's id")
    .requiredOption('--certificate <path>', 'the PEM certificate')
    .requiredOption('--key <path>', 'its unencrypted PEM private key')
    .action(async (id: string, paths: { certificate: string; key: string }) => {
      const result = await sendAction<SignatureRequest>(id, 'activate', {
        certificatePem: await readFile(paths.certificate, 'utf8'),
        privateKeyPem: await readFile(paths.key, 'utf8'),
      });
      printResult(result, `Activated request ${id}, valid until ${result.validUntil}.`);
    });
}

export function registerSignatureCommands(program: Command, context: CliContext): void {
  const signatures = program.command('signatures').description('manage digital signature packages and requests');
  registerRequestCommands(signatures, context);
  registerPackageCommands(signatures, context);
}
