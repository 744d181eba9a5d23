import { FORTUNE_SLIP_COUNT, listDates, prayerIds } from '@tiemloc/domain';
import { occasionPictures } from '../../design-system/pictures/occasionPictures';
import { fortuneSlips } from './fortuneSlipCatalog';
import { holidays, listHolidays } from './holidayCatalog';
import { fillPrayerParagraph, listSuggestedPrayers, prayers } from './prayerCatalog';

describe('holidays', () => {
  test('the rules give the published dates of 2027', () => {
    const datesById = listDates('2027-01-01', '2027-12-31').flatMap(date =>
      listHolidays(date)
        .filter(holiday => holiday.kind !== 'monthly')
        .map(({ id }) => `${date.slice(5)} ${id}`),
    );

    expect(datesById).toEqual([
      '01-01 tet-duong-lich',
      '01-30 ong-tao',
      '02-05 tat-nien',
      '02-06 tet',
      '02-07 mung-hai-tet',
      '02-08 mung-ba-tet',
      '02-15 via-than-tai',
      '02-20 ram-thang-gieng',
      '04-05 thanh-minh',
      '04-09 han-thuc',
      '04-16 gio-to',
      '04-30 chien-thang',
      '05-01 lao-dong',
      '05-20 phat-dan',
      '06-09 doan-ngo',
      '08-16 vu-lan',
      '09-02 quoc-khanh',
      '09-15 trung-thu',
      '11-24 van-hoa',
    ]);
  });

  test.each([
    ['Culture Day does not fall before 2026', '2025-11-24', []],
    ['a yearly observance skips the leap month', '2028-06-27', []],
    ['a monthly observance falls in the leap month', '2028-06-23', ['mung-mot']],
  ])('%s', (_title, date, expectedIds) => {
    expect(listHolidays(date).map(holiday => holiday.id)).toEqual(expectedIds);
  });
});

test('every holiday and prayer names a bundled picture', () => {
  expect([...holidays, ...prayers].filter(({ picture }) => !(picture in occasionPictures))).toEqual([]);
});

describe('fortune slips', () => {
  /** B for a level tone (bằng), T for an oblique tone (trắc). */
  function getToneClass(syllable: string): string {
    return /[\u0301\u0303\u0309\u0323]/.test(syllable.normalize('NFD')) ? 'T' : 'B';
  }

  function getEvenSyllableTones(line: string): string {
    return line
      .split(' ')
      .map(getToneClass)
      .filter((_tone, index) => index % 2 === 1)
      .join('');
  }

  test('there is a slip for every slipId', () => {
    expect(fortuneSlips.map(slip => slip.id)).toEqual(
      Array.from({ length: FORTUNE_SLIP_COUNT }, (_, index) => index + 1),
    );
  });

  test('no verse line occurs twice', () => {
    expect(new Set(fortuneSlips.flatMap(slip => slip.verse)).size).toBe(192);
  });

  test('every verse has lines of six and eight syllables', () => {
    const hasLineLengths = (verse: string[]): boolean => verse.map(line => line.split(' ').length).join() === '6,8,6,8';

    expect(fortuneSlips.filter(slip => !hasLineLengths(slip.verse))).toEqual([]);
  });

  test('every line has the tone pattern of lục bát', () => {
    const lines = fortuneSlips.flatMap(slip => slip.verse);

    expect(lines.filter(line => !['BTB', 'BTBB'].includes(getEvenSyllableTones(line)))).toEqual([]);
  });

  test('exactly one of the sixth and eighth syllables has the falling tone', () => {
    const longLines = fortuneSlips.flatMap(slip => slip.verse.filter((_line, index) => index % 2 === 1));
    const isFalling = (line: string, index: number): boolean | undefined =>
      line.normalize('NFD').split(' ')[index]?.includes('\u0300');

    expect(longLines.filter(line => isFalling(line, 5) === isFalling(line, 7))).toEqual([]);
  });
});

describe('prayers', () => {
  test('the bundled prayers are the ones that the server can bookmark', () => {
    expect(prayers.map(prayer => prayer.id)).toEqual(prayerIds);
  });

  test('every prayer uses each detail once', () => {
    const details = { ownerName: 'owner', shopName: 'shop', address: 'address', lunarDate: 'date' };
    const usedDetails = prayers.map(({ paragraphs }) =>
      fillPrayerParagraph(paragraphs.join('\n'), details)
        .filter(part => part.isDetail)
        .map(part => part.text)
        .join(),
    );

    expect(new Set(usedDetails)).toEqual(new Set(['owner,shop,address,date']));
  });

  test.each([
    ['2027-01-12', ['than-tai-hang-ngay']],
    ['2027-01-30', ['ong-tao']],
    ['2027-02-20', ['ram-thang-gieng', 'than-tai-mung-mot-ram', 'gia-tien-mung-mot-ram']],
  ])('%s suggests %j', (date, expectedIds) => {
    expect(listSuggestedPrayers(date).map(prayer => prayer.id)).toEqual(expectedIds);
  });
});
