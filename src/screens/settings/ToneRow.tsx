// The chosen alarm sound, and the picker that previews each tone.

import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Music from 'lucide-react-native/icons/music';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { TONE_IDS, type ToneId } from '../../domain/settings';

const TONES: Record<
  ToneId,
  { name: string; detail: string; icon: LucideIcon }
> = {
  chime: { name: 'Chime', detail: 'Bright bells', icon: BellRing },
  pulse: { name: 'Pulse', detail: 'Quick beeps', icon: AudioLines },
  siren: { name: 'Siren', detail: 'For heavy sleepers', icon: Siren },
};

export function ToneRow(): ReactNode {
  const { alarm, settings } = useServices();
  const selectedId = useStore(settings.store, state => state.toneId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedName = TONES[selectedId].name;

  function handleSelect(toneId: ToneId): void {
    settings.updateSettings({ toneId });
    alarm.startSample('tonePreview');
  }

  function handleClose(): void {
    alarm.stopSample();
    setIsPickerOpen(false);
  }

  return (
    <>
      <Touchable
        label={`Alarm sound, ${selectedName}`}
        onPress={() => setIsPickerOpen(true)}
      >
        <Row icon={Music} title="Alarm sound">
          <AppText
            variant="body"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
          >
            {selectedName}
          </AppText>
          <Icon icon={ChevronRight} color="secondaryText" size={18} />
        </Row>
      </Touchable>
      {isPickerOpen && (
        <Dialog
          title="Alarm sound"
          message="Tap a sound to hear it."
          actions={[{ label: 'Done', onPress: handleClose }]}
          onDismiss={handleClose}
        >
          <Card>
            {TONE_IDS.map(toneId => {
              const { name, detail, icon } = TONES[toneId];
              const isSelected = toneId === selectedId;
              return (
                <Touchable
                  key={toneId}
                  role="radio"
                  label={name}
                  aria-checked={isSelected}
                  onPress={() => handleSelect(toneId)}
                >
                  <Row
                    icon={icon}
                    tint={isSelected ? 'accent' : 'neutral'}
                    title={name}
                    detail={detail}
                  >
                    {isSelected && <Icon icon={Check} color="accent" />}
                  </Row>
                </Touchable>
              );
            })}
          </Card>
        </Dialog>
      )}
    </>
  );
}
