import Check from 'lucide-react-native/icons/check';
import { Notice } from '../../../components/Notice/Notice';
import { useStoreSelector } from '../../../hooks/useStore';
import type { ImportOutcome } from '../../../redux/slices/importSlice';
import { countOf } from '../../../utils/format';
import { refusalWords } from '../refusalWords';

const summaryOf = ({ added, refused, skipped }: ImportOutcome) =>
  [
    added > 0 ? `Added ${countOf(added, 'item')}.` : 'Nothing was added.',
    added > 0 && refused.length > 0 && `${refused.length} could not be added.`,
    skipped > 0 && `Stopped with ${skipped} to go.`,
  ]
    .filter(Boolean)
    .join(' ');

export function ImportReport() {
  const batch = useStoreSelector(state => state.importBatch);
  if (batch.step === 'pickerFailed') {
    return (
      <Notice
        testID="import-result"
        tint="red"
        title="The picker could not hand those over"
      >
        Nothing was added. Try again with fewer items.
      </Notice>
    );
  }
  if (batch.step !== 'finished') {
    return null;
  }
  const { outcome } = batch;
  return (
    <>
      <Notice
        testID="import-result"
        title={summaryOf(outcome)}
        {...(outcome.added > 0 && { tint: 'green', icon: Check })}
      />
      {outcome.refused.map(({ name, refusal }, index) => (
        <Notice
          key={index}
          testID="import-refusal"
          role="note"
          tint="red"
          title={name}
        >
          {refusalWords(refusal)}
        </Notice>
      ))}
    </>
  );
}
