import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Prayer } from '../../../shared/content/prayerCatalog';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { savePrayerBookmark, selectBookmarkedPrayerIds } from '../../../shared/redux/prayers/prayerBookmarks';

export function BookmarkButton({ prayer }: { prayer: Prayer }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = prayer.title[useLanguage()];
  const isBookmarked = useAppSelector(state => selectBookmarkedPrayerIds(state).includes(prayer.id));
  const toggle = useAsyncAction(() => dispatch(savePrayerBookmark(prayer, !isBookmarked)), useToast());

  return (
    <IconButton
      icon={isBookmarked ? BookmarkCheck : Bookmark}
      variant={isBookmarked ? 'primary' : 'plain'}
      label={isBookmarked ? t('prayers.removeBookmark', { title }) : t('prayers.addBookmark', { title })}
      onPress={toggle.run}
    />
  );
}
