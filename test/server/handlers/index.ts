import type { Handlers } from '../types';
import { accountDataHandlers } from './accountDataHandlers';
import { accountHandlers } from './accountHandlers';
import { calendarHandlers } from './calendarHandlers';
import { catalogHandlers } from './catalogHandlers';
import { changeHandlers } from './changeHandlers';
import { checkoutHandlers } from './checkoutHandlers';
import { customerHandlers } from './customerHandlers';
import { displayPartnerHandlers } from './displayPartnerHandlers';
import { invoiceHandlers } from './invoiceHandlers';
import { itemHandlers } from './itemHandlers';
import { orderHandlers } from './orderHandlers';
import { returnHandlers } from './returnHandlers';
import { saleHandlers } from './saleHandlers';
import { stockHandlers } from './stockHandlers';
import { spreadsheetHandlers } from './spreadsheetHandlers';
import { taxHandlers } from './taxHandlers';
import { supportHandlers } from './supportHandlers';
import { voiceHandlers } from './voiceHandlers';
import { voucherHandlers } from './voucherHandlers';

export const handlers: Handlers = {
  ...accountDataHandlers,
  ...accountHandlers,
  ...calendarHandlers,
  ...catalogHandlers,
  ...changeHandlers,
  ...checkoutHandlers,
  ...orderHandlers,
  ...voucherHandlers,
  ...displayPartnerHandlers,
  ...itemHandlers,
  ...stockHandlers,
  ...invoiceHandlers,
  ...saleHandlers,
  ...customerHandlers,
  ...returnHandlers,
  ...spreadsheetHandlers,
  ...taxHandlers,
  ...supportHandlers,
  ...voiceHandlers,
};
