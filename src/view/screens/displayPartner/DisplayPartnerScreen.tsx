import { useNavigation } from '@react-navigation/native';
import { canApplyForDisplay } from '@tiemloc/domain';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, SkeletonList } from '../../../design-system';
import { useIsAwaitingFirstSync } from '../../../hooks/useIsAwaitingFirstSync';
import { selectLatestDisplayApplication } from '../../../shared/redux/displayPartner/displayApplications';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SupportButton } from '../../elements/SupportButton';
import { ApplicationCard } from './ApplicationCard';
import { ProgramCard } from './ProgramCard';
import { ProgramDetails } from './ProgramDetails';

export function DisplayPartnerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useAppSelector(selectLatestDisplayApplication);
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const isLoading = isAwaitingFirstSync && !application;
  const canApply = !isLoading && canApplyForDisplay(application ? [application] : []);

  return (
    <Screen>
      <ScreenHeader
        title={t('displayPartner.title')}
        subtitle={t('displayPartner.subtitle')}
        actions={<SupportButton />}
      />
      <ScreenContent>
        {isLoading ? <SkeletonList count={1} /> : <ProgramCard status={application?.status} />}
        {application && <ApplicationCard application={application} />}
        <ProgramDetails />
      </ScreenContent>
      {canApply && (
        <ActionBar>
          <Button
            label={t(application ? 'displayPartner.applyAgain' : 'displayPartner.apply')}
            icon={Camera}
            onPress={() => navigation.navigate('DisplayApplication')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
