import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import type { OutcomeState } from '../fakes/fakeOutcomes';
import type { FakeServices } from '../fakes/fakeServices';

function OutcomeSelect({
  fakes,
  outcome,
}: {
  fakes: FakeServices;
  outcome: OutcomeState;
}): ReactElement {
  const [value, setValue] = useState(outcome.value);

  function selectValue(nextValue: string): void {
    setValue(nextValue);
    fakes.outcomes.setOutcome(outcome.name, nextValue);
    const url = new URL(location.href);
    url.searchParams.set(outcome.name, nextValue);
    history.replaceState(null, '', url);
    // The app reads the platform once, at launch.
    if (outcome.name === 'platform') {
      location.reload();
    }
  }

  return (
    <label className={clsx('outcome', value !== outcome.options[0] && 'changed')}>
      {outcome.name}
      <select value={value} onChange={(event) => selectValue(event.target.value)}>
        {outcome.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function ControlPanel({ fakes }: { fakes: FakeServices }): ReactElement {
  const [isInBackground, setIsInBackground] = useState(false);

  function toggleBackground(): void {
    fakes.appLifecycle.setState(isInBackground ? 'active' : 'background');
    setIsInBackground(!isInBackground);
  }

  return (
    <>
      <h1>Holdall preview</h1>
      <div className="actions">
        <a href="?sample=household&plan=plus">Load sample household</a>
        <a href="?sample=fresh">Reset</a>
        <button onClick={toggleBackground}>
          {isInBackground ? 'Return to the app' : 'Send to background'}
        </button>
      </div>
      <h2>Fake outcomes</h2>
      {fakes.outcomes.listOutcomes().map((outcome) => (
        <OutcomeSelect key={outcome.name} fakes={fakes} outcome={outcome} />
      ))}
    </>
  );
}
