// The routes of both navigators.

export type RootStackParamList = {
  Tabs: undefined;
  ActiveTrip: undefined;
  Alarm: undefined;
};

export type TabParamList = {
  Map: undefined;
  Places: undefined;
  Settings: undefined;
};
