import { formatDate, formatVnd, getBusinessDate, tiers } from '@tiemloc/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Voucher, VoucherList } from '../../features/vouchers/schemas';
import type { CliContext } from '../CliContext';
import { formatTable } from '../formatTable';

interface CreateOptions {
  title: string;
  amount?: number;
  percent?: number;
  maxDiscount?: number;
  minOrder?: number;
  minTier?: string;
  from?: string;
  to: string;
  uses: number;
  unlisted?: boolean;
}

function parseInteger(text: string): number {
  if (!/^\d+$/.test(text)) {
    throw new InvalidArgumentError('Expected digits only, such as 50000.');
  }
  return Number(text);
}

function formatVouchers(vouchers: Voucher[]): string {
  return formatTable(vouchers, {
    Code: voucher => voucher.code,
    Title: voucher => voucher.title,
    Discount: voucher => (voucher.discountType === 'amount' ? formatVnd(voucher.value) : `${voucher.value}%`),
    Cap: voucher => voucher.maxDiscountVnd && formatVnd(voucher.maxDiscountVnd),
    'Min order': voucher => formatVnd(voucher.minOrderVnd),
    Tier: voucher => voucher.minTier,
    From: voucher => formatDate(voucher.validFrom),
    To: voucher => formatDate(voucher.validTo),
    'Uses left': voucher => voucher.usesLeft,
    Listed: voucher => (voucher.isListed ? 'yes' : 'no'),
  });
}

function registerCreateCommand(group: Command, { client, printResult }: CliContext): void {
  group
    .command('create <code>')
    .description('create a voucher; its terms cannot change afterwards')
    .requiredOption('--title <text>', 'what owners read')
    .addOption(new Option('--amount <vnd>', 'a fixed discount').argParser(parseInteger).conflicts('percent'))
    .option('--percent <percentage>', 'a discount of 1 to 100 percent', parseInteger)
    .option('--max-discount <vnd>', 'the cap of a percent discount', parseInteger)
    .option('--min-order <vnd>', "the least subtotal of one supplier's order", parseInteger)
    .addOption(new Option('--min-tier <tier>', 'the lowest tier that can claim it').choices(tiers))
    .option('--from <YYYY-MM-DD>', 'the first valid day (default: today)')
    .requiredOption('--to <YYYY-MM-DD>', 'the last valid day')
    .requiredOption('--uses <count>', 'how many shops can claim it', parseInteger)
    .option('--unlisted', 'only for owners who type the code')
    .action(async (code: string, options: CreateOptions, command: Command) => {
      const value = options.amount ?? options.percent ?? command.error('error: --amount or --percent is required');
      const voucher = await client.request<Voucher>('POST', '/operations/vouchers', {
        body: {
          code,
          title: options.title,
          discountType: options.amount === undefined ? 'percent' : 'amount',
          value,
          maxDiscountVnd: options.maxDiscount,
          minOrderVnd: options.minOrder,
          minTier: options.minTier,
          validFrom: options.from ?? getBusinessDate(new Date()),
          validTo: options.to,
          usesLeft: options.uses,
          isListed: !options.unlisted,
        },
      });
      printResult(voucher, formatVouchers([voucher]));
    });
}

export function registerVoucherCommands(program: Command, context: CliContext): void {
  const { client, printResult } = context;
  const group = program.command('vouchers').description('manage vouchers');

  group
    .command('list')
    .description('list all vouchers, latest end date first')
    .action(async () => {
      const list = await client.request<VoucherList>('GET', '/operations/vouchers');
      printResult(list, formatVouchers(list.vouchers));
    });

  registerCreateCommand(group, context);

  group
    .command('update <code>')
    .description('change who can still claim a voucher; shops keep what they have claimed')
    .option('--uses <count>', 'the claims that remain; 0 stops further claims', parseInteger)
    .option('--listed', 'show it in the app')
    .option('--no-listed', 'only for owners who type the code')
    .action(async (code: string, { uses, listed }: { uses?: number; listed?: boolean }) => {
      const voucher = await client.request<Voucher>('PATCH', `/operations/vouchers/${encodeURIComponent(code)}`, {
        body: { usesLeft: uses, isListed: listed },
      });
      printResult(voucher, formatVouchers([voucher]));
    });
}
