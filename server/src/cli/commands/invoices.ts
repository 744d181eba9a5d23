import type { Command } from 'commander';
import type { CliContext } from '../CliContext';

export function registerInvoiceCommands(program: Command, { client, printResult }: CliContext): void {
  program
    .command('archived-invoice')
    .description("print an issued invoice's XML, also after its shop was deleted")
    .argument('<tax-code>', "the seller's tax code")
    .argument('<series>', 'such as C27TAA')
    .argument('<number>', "the invoice's number")
    .option('--form <form>', 'sales or vat', 'sales')
    .action(async (sellerTaxCode: string, series: string, number: string, { form }: { form: string }) => {
      const result = await client.request<{ xml: string }>('GET', '/operations/archived-invoice', {
        query: { sellerTaxCode, form, series, number },
      });
      printResult(result, result.xml);
    });
}
