// Plays the alarm for up to 10 s, with a countdown and Stop.

import { useFocusEffect } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { PillButton } from './PillButton';

export function TestAlarmRow(): ReactNode {
  const { alarm } = useServices();
  const { sampleKind, remainingS, hasSampleFailed } = useStore(alarm.store);
  const failure = hasSampleFailed ? "The sound couldn't play" : undefined;

  // On another tab, Stop would be out of view.
  useFocusEffect(useCallback(() => alarm.stopSample, [alarm]));

  if (sampleKind === 'testAlarm') {
    return (
      <Row
        icon={Volume2}
        title="Testing alarm"
        detail={failure ?? `Stops in ${remainingS} s`}
      >
        <PillButton text="Stop" label="Stop" onPress={alarm.stopSample} />
      </Row>
    );
  }
  return (
    <Touchable
      label="Test alarm"
      haptic="warning"
      onPress={() => alarm.startSample('testAlarm')}
    >
      <Row
        icon={Play}
        title="Test alarm"
        titleColor="accent"
        detail={failure}
      />
    </Touchable>
  );
}
