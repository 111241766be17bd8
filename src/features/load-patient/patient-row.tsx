import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAppState, useSession } from '@/state/hooks';
import { isEntryUnread } from '@/state/patient-list';
import { useCardStyle } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { radii } from '@/ui/tokens';

import { formatRowSubtitle, getEntryTitle, type RowItem } from './list-items';
import type { RowActions } from './use-file-actions';

const SHADOW_MARGIN = 4;

/** The part of the group's card behind one row. The row clips the edges that are not its own. */
function CardSlice({ isFirst, isLast }: Pick<RowItem, 'isFirst' | 'isLast'>): ReactElement {
  const clippedOffset = -2 * radii.card;
  const edges = {
    top: isFirst ? SHADOW_MARGIN : clippedOffset,
    bottom: isLast ? SHADOW_MARGIN : clippedOffset,
  };
  return (
    <View
      className="pointer-events-none absolute left-screen right-screen rounded-card"
      style={[useCardStyle(), edges]}
    />
  );
}

interface PatientRowProps {
  item: RowItem;
  timeZone: string;
  actions: RowActions;
}

export function PatientRow({ item, timeZone, actions }: PatientRowProps): ReactElement {
  const { entry, isFirst, isLast } = item;
  const { patientList, services, session } = useAppState();
  const isOpen = useSession(() => session.isOpenPatientFile(entry.fileName));
  const isUnreadable = entry.summary.kind === 'unreadable';
  const title = getEntryTitle(entry);

  useEffect(() => {
    if (isEntryUnread(entry)) void patientList.readEntries([entry]);
  }, [patientList, entry]);

  function handleLongPress(): void {
    services.feedback.playSelectionHaptic();
    actions.showMenu(entry);
  }

  const longPress = Gesture.LongPress()
    .withTestId(`long-press-${entry.fileName}`)
    .runOnJS(true)
    .onStart(handleLongPress);
  const padding = {
    paddingTop: isFirst ? SHADOW_MARGIN : 0,
    paddingBottom: isLast ? SHADOW_MARGIN : 0,
  };

  return (
    <View className="overflow-hidden">
      <CardSlice isFirst={isFirst} isLast={isLast} />
      <View className="mx-screen px-card" style={padding}>
        {!isFirst && <Divider />}
        <View className="-mr-3 flex-row items-center">
          <GestureDetector gesture={longPress} touchAction="pan-y">
            <View collapsable={false} className="flex-1">
              <ListRow
                icon={isUnreadable ? 'warning' : 'person'}
                isWarning={isUnreadable}
                title={title}
                subtitle={formatRowSubtitle(item, isOpen, timeZone)}
                hasChevron={false}
                onPress={() => actions.openEntry(entry)}
              />
            </View>
          </GestureDetector>
          <IconButton
            icon="more"
            variant="muted"
            accessibilityLabel={`Actions for ${title}`}
            onPress={() => actions.showMenu(entry)}
          />
        </View>
      </View>
    </View>
  );
}
