import type { api, ApiError } from '../api/generated';
import type { RecordPatch } from './records';

type Endpoints = typeof api.endpoints;

/** A call of a generated endpoint. The endpoint must be idempotent, because a lost response causes a resend. */
export type OutboxRequest = {
  [Name in keyof Endpoints]: { endpoint: Name; args: Endpoints[Name]['Types']['QueryArg'] };
}[keyof Endpoints];

export interface Operation {
  request: OutboxRequest;
  /** The first patch names the record that shows the entry's "not synced" badge. */
  patches: [RecordPatch, ...RecordPatch[]];
  /** Identifies the entry to the owner: an item's name, a receipt number. */
  label: string;
}

export interface OutboxEntry extends Operation {
  id: string;
  /** The upload order. A resent entry moves to the end. */
  sequence: number;
  createdAt: string;
  /** An acknowledged entry stays until a pull has returned its effects. */
  status: 'pending' | 'acknowledged' | 'rejected';
  rejection?: ApiError;
}
