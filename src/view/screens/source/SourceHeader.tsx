import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../design-system';

export function SourceHeader({ supplierCount }: { supplierCount: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const subtitle = supplierCount ? t('source.supplierCount', { count: supplierCount }) : t('source.subtitle');
  return <Header title={t('source.title')} subtitle={subtitle} />;
}
