import {useState} from 'react';
import type {Lot} from '../../types/entities';
import type {ScreenProps} from '../../types/navigation';
import {NewLotForm} from './NewLotForm';
import {SavedLotSummary} from './SavedLotSummary';

/** Alternates between the form and the saved lot's code, for a queue of customers. */
export function NewLotScreen({route}: ScreenProps<'NewLot'>) {
  const [savedLot, setSavedLot] = useState<Lot | null>(null);
  const [previousCode, setPreviousCode] = useState<string | null>(null);

  if (savedLot) {
    return (
      <SavedLotSummary
        savedLot={savedLot}
        onNextLot={() => {
          setPreviousCode(savedLot.code);
          setSavedLot(null);
        }}
      />
    );
  }
  return (
    <NewLotForm
      customerId={route.params?.customerId}
      previousCode={previousCode}
      onSaved={setSavedLot}
    />
  );
}
