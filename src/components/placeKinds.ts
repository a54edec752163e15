// The icon and name of each kind of saved place.

import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import type { PlaceKind } from '../domain/places';

export const PLACE_KIND_ICONS: Record<PlaceKind, LucideIcon> = {
  home: House,
  work: Briefcase,
  other: Star,
};

export const PLACE_KIND_NAMES: Record<PlaceKind, string> = {
  home: 'Home',
  work: 'Work',
  other: 'Other',
};
