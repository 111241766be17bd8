import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { getDeviceTimeZone } from '@/domain/time';
import { useServices } from '@/state/hooks';
import type { PatientListEntry } from '@/state/patient-list';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';
import { Text } from '@/ui/text';
import { sizes } from '@/ui/tokens';

import { filterEntries, groupEntries, type ListItem } from './list-items';
import { PatientRow } from './patient-row';
import type { RowActions } from './use-file-actions';

/** Anchoring to the visible row would hide a newer case that is inserted above it. */
const SCROLL_ANCHORING = { disabled: true };
const CONTENT_STYLE = { paddingBottom: sizes.section };

function getItemKey(item: ListItem): string {
  return item.kind === 'row' ? item.entry.fileName : item.title;
}

function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="textMuted" className="px-screen py-2 uppercase">
      {title}
    </Text>
  );
}

interface PatientRowsProps {
  entries: PatientListEntry[];
  query: string;
  isSearchPending: boolean;
  actions: RowActions;
}

export function PatientRows({
  entries,
  query,
  isSearchPending,
  actions,
}: PatientRowsProps): ReactElement {
  const { clock } = useServices();
  const [timeZone] = useState(getDeviceTimeZone);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = groupEntries(filterEntries(entries, query), clock.getEpochMs());

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const noMatchState = (
    <EmptyState
      icon="search"
      title="No matching patients"
      message="No saved ID contains that text. Check the spelling, or search for a part of the ID."
    />
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'row' ? (
          <PatientRow item={item} timeZone={timeZone} actions={actions} />
        ) : (
          <GroupHeading title={item.title} />
        )
      }
      ListEmptyComponent={isSearchPending ? null : noMatchState}
      ListFooterComponent={isSearchPending ? <LoadingState message="Searching all files" /> : null}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
    />
  );
}
