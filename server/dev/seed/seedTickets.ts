import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies';
import { runShopTransaction } from '../../src/features/changes/runShopTransaction';
import { addTicketMessage } from '../../src/features/support/addTicketMessage';
import { matchTicket } from '../../src/features/support/findTickets';
import { openTicket } from '../../src/features/support/openTicket';
import { tickets } from '../../src/features/support/tables';

const MINUTE_MS = 60_000;
const REPLY_DELAY_MINUTES = 4;

/** The texts alternate between the shop and an agent. */
const demoTickets = [
  {
    subject: 'Cách in hóa đơn bán lẻ',
    ageMinutes: 9 * 24 * 60,
    isClosed: true,
    texts: [
      'Tiệm mới mua máy in nhỏ, làm sao in từ điện thoại?',
      'Dạ cô bật máy in và Bluetooth, rồi chọn máy in trong ứng dụng là in được ạ.',
      'In được rồi, cảm ơn cháu.',
    ],
  },
  {
    subject: 'Thùng mì bị móp khi giao',
    ageMinutes: 45,
    isClosed: false,
    texts: [
      'Sáng nay nhận 5 thùng mì, có 1 thùng bị móp, bể mấy gói.',
      'Dạ em xin lỗi cô. Cô đếm giúp em bao nhiêu gói bị bể ạ?',
      '6 gói cháu ơi.',
      'Dạ, sáng mai nhà cung cấp đổi cho cô nguyên thùng mới, không tính phí ạ.',
    ],
  },
];

export async function seedTickets({ database, clock }: Dependencies, shopId: string): Promise<void> {
  await runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    if ((await transaction.$count(tickets, eq(tickets.shopId, shopId))) > 0) {
      return;
    }
    for (const { subject, ageMinutes, isClosed, texts } of demoTickets) {
      const openedAtMs = clock.now().getTime() - ageMinutes * MINUTE_MS;
      const { id } = await openTicket(shopTransaction, { subject }, new Date(openedAtMs));
      for (const [index, text] of texts.entries()) {
        const sentAt = new Date(openedAtMs + index * REPLY_DELAY_MINUTES * MINUTE_MS);
        await addTicketMessage(shopTransaction, { ticketId: id, from: index % 2 ? 'agent' : 'shop', text }, sentAt);
      }
      await transaction
        .update(tickets)
        .set(isClosed ? { status: 'closed', readSequence: texts.length } : { readSequence: texts.length - 1 })
        .where(matchTicket(shopId, id));
    }
  });
}
