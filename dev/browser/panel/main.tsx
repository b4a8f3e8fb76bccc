import {
  formatUkClock,
  formatUkDay,
  HOUR_MS,
  MINUTE_MS,
  parseUkTime,
} from '@foyer/contract';
import {noop} from 'es-toolkit';
import {type ReactElement, useEffect, useState} from 'react';
import {createRoot} from 'react-dom/client';
import type {PanelState} from '../../panelTypes';
import {getMidMorning} from '../../sample/event';
import {callPanelApi} from '../panelClient';
import {SimulatedPhone} from '../simulatedPhone';
import {PhoneControls} from './PhoneControls';

const phones = [new SimulatedPhone('a'), new SimulatedPhone('b')];

function usePanelState(): PanelState | undefined {
  const [state, setState] = useState<PanelState>();
  useEffect(() => {
    const loadState = (): Promise<void> =>
      callPanelApi<PanelState>('state').then(setState, noop);
    void loadState();
    const timer = setInterval(loadState, 1000);
    return () => clearInterval(timer);
  }, []);
  return state;
}

function ClockControls({
  state: {now, event},
}: {
  state: PanelState;
}): ReactElement {
  const getEventTime = (clock: string): number =>
    parseUkTime(event.date, clock).getTime();
  const times = {
    'Three days before': getEventTime('14:00') - 72 * HOUR_MS,
    'Doors open': getEventTime(event.opensAt),
    'Mid-morning': getMidMorning(event).getTime(),
    'Day after': getEventTime('10:00') + 24 * HOUR_MS,
    '+5 minutes': now + 5 * MINUTE_MS,
    '+1 hour': now + HOUR_MS,
  };

  async function setClocks(time: number): Promise<void> {
    const {shiftMs} = await callPanelApi<{shiftMs: number}>('clock', {time});
    phones.forEach(phone => phone.shiftClock(shiftMs));
  }

  return (
    <section>
      <h2>Clock</h2>
      <p>
        {formatUkDay(now)}, {formatUkClock(now)} UK time
      </p>
      <div className="buttons">
        {Object.entries(times).map(([label, time]) => (
          <button key={label} onClick={() => setClocks(time)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}

function Mailbox({mails}: Pick<PanelState, 'mails'>): ReactElement {
  return (
    <section>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p>Sign-in codes and other mail arrive here.</p>}
      {mails.map(({to, subject, text}, index) => (
        <details key={index}>
          <summary>
            {subject} <small>{to}</small>
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </section>
  );
}

function DevPage(): ReactElement {
  const state = usePanelState();
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const visiblePhones = hasSecondPhone ? phones : phones.slice(0, 1);
  return (
    <>
      {visiblePhones.map(({id}) => (
        <iframe
          key={id}
          id={id}
          title={`Phone ${id.toUpperCase()}`}
          src={`/app.html?phone=${id}`}
        />
      ))}
      <aside>
        <h1>Foyer development</h1>
        <p>
          <label>
            <input
              type="checkbox"
              checked={hasSecondPhone}
              onChange={event => setHasSecondPhone(event.target.checked)}
            />{' '}
            Second phone
          </label>{' '}
          · <a href="/app.html">App alone</a>
        </p>
        {state && <ClockControls state={state} />}
        {state &&
          visiblePhones.map(phone => (
            <PhoneControls
              key={phone.id}
              phone={phone}
              venue={state.event.venue}
            />
          ))}
        {state && <Mailbox mails={state.mails} />}
      </aside>
    </>
  );
}

createRoot(document.querySelector('main') as HTMLElement).render(<DevPage />);
