import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../design-system';

/** Shows the failure of an action beside its button, and nothing while there is none. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  // TalkBack and VoiceOver do not announce a view for its alert role.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? <Notice tone="danger" message={message} /> : null;
}
