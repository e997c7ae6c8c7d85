import { timeZone } from '@boothwalk/festival/bundle.json';
import { formatZoned, SECOND_MS } from '@boothwalk/shared/domain';
import { useSyncExternalStore, type ReactElement } from 'react';
import { CLOCK_PRESETS } from '../scenario.constants';
import {
  clock,
  POSITIONS,
  selectPorts,
  setSharedClock,
  SIGNALS,
} from './devPorts';

interface RadioGroupProps<Value> {
  title: string;
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}

function RadioGroup<Value>({
  title,
  options,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {Object.entries(options).map(([label, value], index) => (
        <label key={label}>
          <input
            type="radio"
            name={title}
            defaultChecked={index === 0}
            onChange={() => onChange(value)}
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}

function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, SECOND_MS);
  return () => clearInterval(interval);
}

export function DevControls(): ReactElement {
  const time = useSyncExternalStore(subscribeToSeconds, () =>
    formatZoned(clock.getTime(), timeZone, 'EEE, MMM d, h:mm a'),
  );
  return (
    <>
      <h2>Try it as a visitor</h2>
      <RadioGroup
        title="Position"
        options={POSITIONS}
        onChange={location => selectPorts({ location })}
      />
      <RadioGroup
        title="Signal"
        options={SIGNALS}
        onChange={contentSource => selectPorts({ contentSource })}
      />
      <fieldset>
        <legend>Clock: {time}</legend>
        {Object.entries(CLOCK_PRESETS).map(([label, timestamp]) => (
          <button
            key={label}
            type="button"
            onClick={() => setSharedClock(timestamp)}
          >
            {label}
          </button>
        ))}
      </fieldset>
      <p>The content service and the desk share this clock.</p>
    </>
  );
}
