import { createFortuneDraw } from '@tiemloc/domain';
import { HttpError, type Handlers } from '../types';

export const calendarHandlers = {
  saveCalendarEvent: ({ id, calendarEventInput }, { shop }) =>
    shop.put('calendarEvents', {
      id,
      ...calendarEventInput,
      deleted: shop.find('calendarEvents', id)?.deleted ?? false,
    }),

  deleteCalendarEvent: ({ id }, { shop }) =>
    shop.put('calendarEvents', { ...shop.get('calendarEvents', id), deleted: true }),

  drawFortune({ fortuneDrawInput }, { shop }) {
    const draw = createFortuneDraw(shop.id, fortuneDrawInput.drawnAt);
    if (!draw) {
      throw new HttpError(422, 'not_fortune_date');
    }
    return shop.put('fortuneDraws', shop.find('fortuneDraws', draw.id) ?? draw);
  },

  savePrayerBookmark: ({ id, prayerBookmarkInput }, { shop }) =>
    shop.put('prayerBookmarks', { id, ...prayerBookmarkInput }),
} satisfies Handlers;
