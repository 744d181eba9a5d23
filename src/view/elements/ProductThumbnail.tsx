import { useState, type ReactElement } from 'react';
import { Thumbnail, type ThumbnailProps } from '../../design-system';
import { useDependencies } from '../../hooks/useDependencies';

interface ProductThumbnailProps extends Pick<ThumbnailProps, 'size' | 'width'> {
  product: { name: string; imageUrl: string | null; category?: string };
}

/** A catalog product's picture, or its initials when it has none or the picture fails to load. */
export function ProductThumbnail({ product, ...props }: ProductThumbnailProps): ReactElement {
  const { apiUrl } = useDependencies();
  const [failedUrl, setFailedUrl] = useState<string>();
  const { name, imageUrl, category = name } = product;

  if (imageUrl === null || imageUrl === failedUrl) {
    return <Thumbnail {...props} name={name} />;
  }
  const uri = imageUrl.startsWith('/') ? apiUrl + imageUrl : imageUrl;
  // Behind a picture, `name` only selects the tint, which the products of one category share.
  return <Thumbnail {...props} name={category} source={{ uri }} onError={() => setFailedUrl(imageUrl)} />;
}
