import { useState, type ReactElement } from 'react';
import { Thumbnail, type ThumbnailProps, type TintName } from '../../design-system';
import { useDependencies } from '../../hooks/useDependencies';

/** The usual grocery categories. In any other, Thumbnail derives the tint from the name. */
const tintByCategory = new Map<string, TintName>([
  ['Đồ uống', 'blue'],
  ['Mì, gạo', 'orange'],
  ['Sữa', 'indigo'],
  ['Gia vị', 'green'],
  ['Bánh kẹo', 'pink'],
  ['Đồ dùng', 'violet'],
  ['Đồ tươi', 'green'],
  ['Hàng Tết', 'pink'],
]);

interface ProductThumbnailProps extends Pick<ThumbnailProps, 'size' | 'width'> {
  product: { name: string; imageUrl: string | null; category: string };
}

/** A catalog product's picture, or its initials when it has none or the picture fails to load. */
export function ProductThumbnail({ product, ...props }: ProductThumbnailProps): ReactElement {
  const { apiUrl } = useDependencies();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { name, imageUrl, category } = product;
  const uri = imageUrl?.startsWith('/') ? apiUrl + imageUrl : imageUrl;
  const source = uri === null || uri === failedUri ? undefined : { uri };
  return (
    <Thumbnail
      {...props}
      name={name}
      tint={tintByCategory.get(category)}
      source={source}
      onError={() => setFailedUri(uri)}
    />
  );
}
