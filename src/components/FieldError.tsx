import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  // VoiceOver and TalkBack do not announce the alert role by themselves.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="secondary" color="negative">
      {message}
    </AppText>
  );
}
