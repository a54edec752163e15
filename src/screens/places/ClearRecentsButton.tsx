// "Clear recents" and its confirmation.

import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';

export function ClearRecentsButton(): ReactNode {
  const { recentStops } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <TextButton label="Clear recents" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash}
          title="Clear your recent stops?"
          message="Your saved places are kept."
          confirmLabel="Clear"
          isDestructive
          onConfirm={recentStops.clearStops}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
