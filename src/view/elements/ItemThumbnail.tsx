import type { ReactElement } from 'react';
import { findItemPicture, Thumbnail, type ThumbnailProps } from '../../design-system';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectItem } from '../../shared/redux/items/itemSelectors';

interface ItemThumbnailProps extends Pick<ThumbnailProps, 'name' | 'size' | 'width'> {
  /** Null for a free-text line. */
  itemId: string | null;
}

export function ItemThumbnail({ itemId, ...props }: ItemThumbnailProps): ReactElement {
  const pictureKey = useAppSelector(state => selectItem(state, itemId ?? '')?.picture);
  return <Thumbnail {...props} {...findItemPicture(pictureKey)} />;
}
