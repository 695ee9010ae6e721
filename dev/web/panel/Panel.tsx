import { useEffect, useState } from 'react';
import { knob, knobKey, KNOBS, type KnobName } from '../knobs';
import { setInterrupted } from '../standIns/interruption';
import { sink } from '../webServices';
import { addSamples } from './addSamples';

export function Panel() {
  const [onCall, setOnCall] = useState(false);
  const [hint, setHint] = useState('');

  return (
    <>
      <h2>What a browser lacks</h2>
      {(Object.keys(KNOBS) as KnobName[]).map(name => (
        <label key={name}>
          {KNOBS[name].label}
          <select
            defaultValue={knob(name)}
            onChange={event =>
              localStorage.setItem(knobKey(name), event.target.value)
            }
          >
            {KNOBS[name].choices.map(choice => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
      <button
        onClick={() => {
          setInterrupted(!onCall);
          setOnCall(!onCall);
        }}
      >
        {onCall ? 'End the interruption' : 'Interrupt, as a call would'}
      </button>
      <button
        onClick={async () =>
          setHint(
            (await addSamples()) ? '' : 'Open Family media in Settings first.',
          )
        }
      >
        Add sample clips and photos
      </button>
      {hint && <span role="status">{hint}</span>}
      <h2>The usage sink received</h2>
      <SinkLog />
    </>
  );
}

const describeReceived = () =>
  sink.received
    .flatMap(batch => batch.events)
    .map(({ name, props }) => `${name} ${JSON.stringify(props)}`)
    .reverse()
    .join('\n');

function SinkLog() {
  const [log, setLog] = useState('');
  useEffect(() => {
    const timer = setInterval(() => setLog(describeReceived()), 1000);
    return () => clearInterval(timer);
  }, []);
  return <pre>{log || 'Nothing yet.'}</pre>;
}
