import { provinces, sortByName } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../OptionSheet';

interface ProvinceSheetProps {
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

/** Hà Nội and Hồ Chí Minh, where most shops are, come before the alphabetical list. */
const leadingCodes = ['01', '79'];
const orderedProvinces = [
  ...provinces.filter(({ code }) => leadingCodes.includes(code)),
  ...sortByName(provinces.filter(({ code }) => !leadingCodes.includes(code))),
];

/** A province is also found by the names of the provinces that merged into it. */
export function ProvinceSheet({ selectedCode, onSelect, onClose }: ProvinceSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = orderedProvinces.map(({ code, name, formerNames }) => ({
    value: code,
    label: name,
    description: formerNames.length > 0 ? t('shop.formerProvinces', { names: formerNames.join(', ') }) : undefined,
  }));
  return (
    <OptionSheet
      title={t('shop.province')}
      searchPlaceholder={t('shop.searchProvince')}
      options={options}
      value={selectedCode}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
