import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useLanguage } from '../../../hooks/useLanguage';
import type { FortuneSlip } from '../../../shared/content/fortuneSlipCatalog';

export function SlipActions({ slip }: { slip: FortuneSlip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { fileSharing } = useDependencies();
  const heading = `${t('fortune.slipNumber', { number: slip.id })} · ${slip.title[language]}`;
  const sharedText = [heading, slip.verse.join('\n'), slip.reading[language]].join('\n\n');
  const share = useAsyncAction(() => fileSharing.shareText(sharedText), useToast());

  return (
    <Row gap="sm" align="stretch">
      <Button
        label={t('prayers.title')}
        icon={BookOpen}
        variant="onNavy"
        fill
        onPress={() => navigation.navigate('Prayers')}
      />
      <Button label={t('common.share')} icon={Share2} variant="gold" fill onPress={share.run} />
    </Row>
  );
}
