import type { Handlers } from '../types';
import { accountHandlers } from './accountHandlers';
import { changeHandlers } from './changeHandlers';
import { itemHandlers } from './itemHandlers';
import { saleHandlers } from './saleHandlers';
import { taxHandlers } from './taxHandlers';
import { supportHandlers } from './supportHandlers';

export const handlers: Handlers = {
  ...accountHandlers,
  ...changeHandlers,
  ...itemHandlers,
  ...saleHandlers,
  ...taxHandlers,
  ...supportHandlers,
};
