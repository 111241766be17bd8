import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppState, usePreferences, useSession } from '@/state/hooks';
import { Banner } from '@/ui/banner';

/** The storage failures that stay in view on every screen until they are resolved. */
export function SaveNotices(): ReactElement | null {
  const { session, preferences } = useAppState();
  const isPatientUnsaved = useSession(({ saveStatus }) => saveStatus === 'failed');
  const areSettingsUnsaved = usePreferences(({ saveStatus }) => saveStatus === 'failed');
  const hasReadFailure = usePreferences((state) => state.hasReadFailure);
  if (!isPatientUnsaved && !areSettingsUnsaved && !hasReadFailure) return null;

  function retryWrites(): void {
    void session.flush();
    void preferences.flush();
  }

  return (
    <View className="gap-2 pb-1 pt-2.5">
      {(isPatientUnsaved || areSettingsUnsaved) && (
        <Banner
          tone="warning"
          title={isPatientUnsaved ? 'Not saved' : 'Settings not saved'}
          message="Keep the app open, free some storage and retry."
          action={{ label: 'Retry', onPress: retryWrites }}
        />
      )}
      {hasReadFailure && (
        <Banner
          tone="warning"
          title="Settings could not be read"
          message="The defaults are in use. Check Thresholds and Time Sync."
          action={{ label: 'Dismiss', onPress: preferences.dismissReadFailure }}
        />
      )}
    </View>
  );
}
