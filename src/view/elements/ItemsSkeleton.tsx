import type { ReactElement } from 'react';
import { SkeletonList } from '../../design-system';
import { ScreenContent } from './ScreenContent';

/** Fills a screen while its items are downloaded or indexed. */
export function ItemsSkeleton({ shape }: { shape: 'row' | 'tile' }): ReactElement {
  return (
    <ScreenContent>
      <SkeletonList shape={shape} />
    </ScreenContent>
  );
}
