import { convertSolarToLunar, findProvince, getYearCanChi } from '@tiemloc/domain';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../hooks/useShop';
import type { PrayerDetails } from '../../../shared/content/prayerCatalog';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';

/** A prayer is recited in Vietnamese, so its date is in Vietnamese whatever the app's language. */
export function usePrayerDetails(): PrayerDetails {
  const t = useTranslation().i18n.getFixedT('vi');
  const { ownerName, name, address, province } = useShop();
  const lunarDate = convertSolarToLunar(useAppSelector(selectToday));
  const provinceName = findProvince(province)?.name ?? '';

  return {
    ownerName,
    shopName: name,
    address: address.includes(provinceName) ? address : `${address}, ${provinceName}`,
    lunarDate: t('prayers.lunarDate', { date: formatLunarDate(t, lunarDate), year: getYearCanChi(lunarDate.year) }),
  };
}
