import type { Handlers } from '../types';
import { accountDataHandlers } from './accountDataHandlers';
import { accountHandlers } from './accountHandlers';
import { calendarHandlers } from './calendarHandlers';
import { catalogHandlers } from './catalogHandlers';
import { changeHandlers } from './changeHandlers';
import { displayPartnerHandlers } from './displayPartnerHandlers';
import { itemHandlers } from './itemHandlers';
import { saleHandlers } from './saleHandlers';
import { taxHandlers } from './taxHandlers';
import { supportHandlers } from './supportHandlers';
import { voiceHandlers } from './voiceHandlers';

export const handlers: Handlers = {
  ...accountDataHandlers,
  ...accountHandlers,
  ...calendarHandlers,
  ...catalogHandlers,
  ...changeHandlers,
  ...displayPartnerHandlers,
  ...itemHandlers,
  ...saleHandlers,
  ...taxHandlers,
  ...supportHandlers,
  ...voiceHandlers,
};
