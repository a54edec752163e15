// The Places tab: saved places, then recent stops.

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionLabel } from '../../components/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import type { Destination } from '../../domain/destination';
import type { Place } from '../../domain/places';
import type { RecentStop } from '../../domain/recentStops';
import { usePositionPolling } from '../../hooks/usePositionPolling';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import type { TabParamList } from '../../navigation/types';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { ClearRecentsButton } from './ClearRecentsButton';
import { EmptySection } from './EmptySection';
import { RecentStopRow } from './RecentStopRow';
import { SavedPlaceRow } from './SavedPlaceRow';
import { SectionRowFrame } from './SectionRowFrame';

const EMPTY_STATES = {
  Saved: {
    icon: Bookmark,
    text: 'No saved places yet. Save one from the map.',
  },
  Recent: { icon: History, text: 'Your recent stops will appear here.' },
};

interface ListSection {
  title: keyof typeof EMPTY_STATES;
  data: (Place | RecentStop)[];
}

export function PlacesScreen({
  navigation,
}: BottomTabScreenProps<TabParamList, 'Places'>): ReactNode {
  const services = useServices();
  const places = useStore(services.places.store);
  const recentStops = useStore(services.recentStops.store);
  const { openDestination } = useTripDraftActions();
  const sections: ListSection[] = [
    { title: 'Saved', data: places },
    { title: 'Recent', data: recentStops },
  ];
  usePositionPolling();

  function handleOpen(destination: Destination): void {
    openDestination(destination);
    navigation.navigate('Map');
  }

  return (
    <Screen>
      <SectionList
        sections={sections}
        keyExtractor={entry => entry.id}
        initialNumToRender={16}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<ScreenTitle>Places</ScreenTitle>}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel>{section.title}</SectionLabel>
            {section.title === 'Recent' && recentStops.length > 0 && (
              <ClearRecentsButton />
            )}
          </View>
        )}
        renderSectionFooter={({ section }) =>
          section.data.length === 0 ? (
            <EmptySection {...EMPTY_STATES[section.title]} />
          ) : null
        }
        renderItem={({ item, index, section }) => (
          <SectionRowFrame
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            {'kind' in item ? (
              <SavedPlaceRow place={item} onOpen={handleOpen} />
            ) : (
              <RecentStopRow stop={item} onOpen={handleOpen} />
            )}
          </SectionRowFrame>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.xl },
  sectionHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.s,
  },
});
