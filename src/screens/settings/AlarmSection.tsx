// How the alarm sounds and when it rings, with a way to try it.

import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { TestAlarmRow } from './TestAlarmRow';
import { ToneRow } from './ToneRow';

export function AlarmSection(): ReactNode {
  const { settings } = useServices();
  const { vibrate, backupAlarmEnabled } = useStore(settings.store);

  return (
    <Section title="Alarm">
      <Card>
        <ToneRow />
        <SwitchRow
          icon={Vibrate}
          title="Vibration"
          isOn={vibrate}
          onChange={isOn => settings.updateSettings({ vibrate: isOn })}
        />
        <SwitchRow
          icon={SatelliteDish}
          title="Backup alarm"
          detail="Rings on an estimate if the signal is lost"
          isOn={backupAlarmEnabled}
          onChange={isOn =>
            settings.updateSettings({ backupAlarmEnabled: isOn })
          }
        />
        <TestAlarmRow />
      </Card>
    </Section>
  );
}
