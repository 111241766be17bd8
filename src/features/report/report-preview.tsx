import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/state/hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';

/** A web view whose process fails to start reports neither a load nor an error. */
export const PREVIEW_TIMEOUT_MS = 20_000;

export function ReportPreview({ html }: { html: string }): ReactElement {
  const { HtmlPreview } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timeoutId = setTimeout(() => setStatus('failed'), PREVIEW_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  if (status === 'failed') {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          isWarning
          icon="warning"
          title="Preview could not be shown"
          message="The case is not affected. You can still print it or share the PDF."
        >
          <Button label="Try again" variant="secondary" onPress={() => setStatus('loading')} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-chip border border-border bg-surface">
      <HtmlPreview
        html={html}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View className="absolute inset-0 bg-surface">
          <LoadingState message="Preparing the report" />
        </View>
      )}
    </View>
  );
}
