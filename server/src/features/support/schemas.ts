import { z } from '@hono/zod-openapi';
import { supportLimits } from '@tiemloc/domain';
import { createTextSchema, idSchema } from '../../http/schemas';
import { pageLimitSchema } from '../../pagination';
import { messageSenders, ticketStatuses } from './tables';

const messageTextSchema = createTextSchema(supportLimits.messageLength);

export const ticketInputSchema = z
  .object({
    /** Makes the request idempotent. The first message has the same id. */
    id: idSchema.optional(),
    subject: createTextSchema(supportLimits.subjectLength),
    text: messageTextSchema.optional(),
    orderId: idSchema.optional(),
  })
  .openapi('TicketInput');

export const messageInputSchema = z
  .object({ id: idSchema.optional(), text: messageTextSchema })
  .openapi('TicketMessageInput');

export const readMarkSchema = z.object({ readSequence: z.int32().min(0) }).openapi('TicketReadMark');

export const ticketSchema = z
  .object({
    id: z.string(),
    number: z.int().optional().openapi({ description: 'Absent only on a device, until the ticket has synced' }),
    subject: z.string(),
    orderId: z.string().nullable(),
    status: z.enum(ticketStatuses),
    readSequence: z.int(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .openapi('Ticket');

export const ticketMessageSchema = z
  .object({
    id: z.string(),
    ticketId: z.string(),
    sequence: z.int().optional().openapi({ description: 'Absent only on a device, until the message has synced' }),
    from: z.enum(messageSenders),
    text: z.string(),
    at: z.iso.datetime(),
  })
  .openapi('TicketMessage');

export const supportTicketSchema = z
  .object({ ...ticketSchema.shape, shopId: z.string(), messages: z.array(ticketMessageSchema) })
  .openapi('SupportTicket');

const ticketNumberSchema = z.coerce.number().pipe(z.int32().min(1)).openapi({ type: 'integer' });

export const ticketNumberParamsSchema = z.object({ number: ticketNumberSchema });

export const ticketQueueQuerySchema = z.object({
  status: z.enum(ticketStatuses).default('open'),
  cursor: ticketNumberSchema.optional(),
  limit: pageLimitSchema,
});

const queuedTicketSchema = z
  .object({ ...ticketSchema.shape, number: z.int(), shopId: z.string(), shopName: z.string(), phone: z.string() })
  .openapi('QueuedTicket');

export const ticketQueueSchema = z
  .object({ tickets: z.array(queuedTicketSchema), nextCursor: z.int().nullable() })
  .openapi('TicketQueue');

export const ticketDetailSchema = z
  .object({ ...queuedTicketSchema.shape, messages: z.array(ticketMessageSchema) })
  .openapi('TicketDetail');

export type TicketInput = z.infer<typeof ticketInputSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
export type TicketMessage = z.infer<typeof ticketMessageSchema>;
export type SupportTicket = z.infer<typeof supportTicketSchema>;
export type TicketQueueQuery = z.infer<typeof ticketQueueQuerySchema>;
export type QueuedTicket = z.infer<typeof queuedTicketSchema>;
export type TicketQueue = z.infer<typeof ticketQueueSchema>;
export type TicketDetail = z.infer<typeof ticketDetailSchema>;
