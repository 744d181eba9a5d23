import { formatDate } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { getFortuneSlip } from '../../../shared/content/fortuneSlipCatalog';
import { FortuneLayout } from './FortuneLayout';
import { SlipActions } from './SlipActions';
import { SlipCard } from './SlipCard';

/** A slip from the history. */
export function FortuneSlipScreen({ route: { params } }: RootScreenProps<'FortuneSlip'>): ReactElement {
  const { t } = useTranslation();
  const slip = getFortuneSlip(params.slipId);
  return (
    <FortuneLayout
      title={t('fortune.pastTitle', { date: formatDate(params.date) })}
      date={params.date}
      footer={<SlipActions slip={slip} />}
    >
      <SlipCard slip={slip} />
    </FortuneLayout>
  );
}
