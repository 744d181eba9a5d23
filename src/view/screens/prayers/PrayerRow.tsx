import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Column, ListRow, occasionPictures, Row, Thumbnail } from '../../../design-system';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Prayer } from '../../../shared/content/prayerCatalog';
import { BookmarkButton } from './BookmarkButton';

export function PrayerRow({
  prayer,
  hasBookmarkButton,
}: {
  prayer: Prayer;
  hasBookmarkButton?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <Row gap="xs">
      <Column fill>
        <ListRow
          leading={<Thumbnail name={prayer.id} source={occasionPictures[prayer.picture]} size={48} />}
          title={prayer.title[language]}
          subtitle={prayer.occasion[language]}
          // `false` removes the row's chevron, whose place the bookmark button takes.
          trailing={hasBookmarkButton ? false : undefined}
          onPress={() => navigation.navigate('Prayer', { prayerId: prayer.id })}
        />
      </Column>
      {hasBookmarkButton && <BookmarkButton prayer={prayer} />}
    </Row>
  );
}
