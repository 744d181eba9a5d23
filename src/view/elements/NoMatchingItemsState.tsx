import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, illustrations, StateMessage } from '../../design-system';

export function NoMatchingItemsState({ query, children }: PropsWithChildren<{ query: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      illustration={illustrations.magnifier}
      title={t('common.noMatches', { query })}
      message={t('products.noMatchesHint')}
    >
      <Button
        label={t('products.addTitle')}
        icon={Plus}
        onPress={() => navigation.navigate('ProductForm', { name: query.trim() })}
      />
      {children}
    </StateMessage>
  );
}
