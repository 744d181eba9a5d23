import type { ReactElement } from 'react';
import { Notice } from '../../design-system';

/** Shows the failure of an action beside its button, and nothing while there is none. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Notice tone="danger" message={message} /> : null;
}
