// One-tap shortcuts: saved places, then the recent stops that are not one.

import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PLACE_KIND_ICONS } from '../../components/placeKinds';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { Destination } from '../../domain/destination';
import { formatCoordinates } from '../../domain/format';
import { convertPlaceToDestination } from '../../domain/places';
import { isSameStop } from '../../domain/recentStops';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { getFloatingStyle } from '../../theme/surfaces';

export function ShortcutChips(): ReactNode {
  const services = useServices();
  const places = useStore(services.places.store);
  const recentStops = useStore(services.recentStops.store);
  const unsavedStops = recentStops.filter(
    stop => !places.some(place => isSameStop(place, stop))
  );

  const chips = [
    ...places.map(place => ({
      id: place.id,
      icon: PLACE_KIND_ICONS[place.kind],
      destination: convertPlaceToDestination(place),
    })),
    ...unsavedStops.map(stop => ({
      id: stop.id,
      icon: History,
      destination: stop,
    })),
  ];

  if (chips.length === 0) return null;
  return (
    <FlatList
      data={chips}
      renderItem={({ item }) => <Chip {...item} />}
      windowSize={5}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

interface ChipProps {
  icon: LucideIcon;
  destination: Destination;
}

function Chip({ icon, destination }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { openDestination } = useTripDraftActions();
  const label = destination.label ?? formatCoordinates(destination);

  return (
    <Touchable
      label={label}
      style={[styles.chip, getFloatingStyle(colors)]}
      onPress={() => openDestination(destination)}
    >
      <Icon icon={icon} color="accent" size={18} />
      <AppText variant="chip" numberOfLines={1} style={styles.chipText}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Only as wide as its chips, so that the map beside them takes taps.
  list: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  listContent: {
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.m,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    maxWidth: 220,
    paddingLeft: SPACING.m,
    paddingRight: SPACING.l,
    borderRadius: CORNER_RADIUS.pill,
  },
  chipText: { flexShrink: 1 },
});
