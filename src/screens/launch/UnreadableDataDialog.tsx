// Says which stored records could not be read, and what became of them.

import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';

const RECORD_NAMES = {
  places: 'saved places',
  recentStops: 'recent stops',
  activeTrip: 'last trip',
  settings: 'settings',
};

const EXPLANATIONS = {
  readFailed: (records: string) =>
    `Your ${records} couldn't be opened. Nothing has been deleted.`,
  newerVersion: (records: string) =>
    `A newer version of Dozeline stored your ${records}. Update the app to get that data back.`,
  damaged: (records: string) =>
    `The data for your ${records} was damaged. Everything readable has been kept.`,
};

export function UnreadableDataDialog(): ReactNode {
  const { launch, storage } = useServices();
  const readProblems = useStore(storage.store, state => state.readProblems);
  const problems = [...new Set(readProblems.map(({ problem }) => problem))];
  const sentences = problems.map(problem =>
    EXPLANATIONS[problem](
      joinWords(
        readProblems
          .filter(entry => entry.problem === problem)
          .map(entry => RECORD_NAMES[entry.recordName])
      )
    )
  );
  const retryAction = {
    label: 'Try again',
    onPress: () => void launch.loadApp(),
  };
  const dismissAction = {
    label: 'Continue',
    onPress: storage.dismissReadProblems,
  };

  return (
    <Dialog
      icon={Database}
      tint="warning"
      title="Some data couldn't be read"
      message={sentences.join(' ')}
      actions={
        problems.includes('readFailed')
          ? [retryAction, dismissAction]
          : [dismissAction]
      }
      onDismiss={storage.dismissReadProblems}
    />
  );
}

function joinWords(words: string[]): string {
  const leadingWords = words.slice(0, -1).join(', ');
  return [leadingWords, words.at(-1)].filter(Boolean).join(' and ');
}
