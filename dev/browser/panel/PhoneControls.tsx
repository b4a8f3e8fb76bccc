import type {EventDetails} from '@foyer/contract';
import {type ReactElement, useEffect, useState} from 'react';
import {testLogins} from '../../sample/testLogins';
import {callPanelApi} from '../panelClient';
import {
  networkModes,
  type PhoneState,
  type SimulatedPhone,
} from '../simulatedPhone';

type Props = {phone: SimulatedPhone; venue: EventDetails['venue']};

export function PhoneControls({
  phone,
  venue: {latitude, longitude},
}: Props): ReactElement {
  const [
    {network, permissions, delivered, handOffs, isBright, isLocating},
    setState,
  ] = useState(phone.getState());
  useEffect(
    () => phone.subscribeToState(() => setState(phone.getState())),
    [phone],
  );

  async function signInAs(email: string): Promise<void> {
    const {token} = await callPanelApi<{token: string}>('token', {email});
    const frame = document.getElementById(phone.id) as HTMLIFrameElement;
    // Clearing on unload keeps the running app from writing its cache back.
    frame.contentWindow?.addEventListener('pagehide', () => {
      Object.keys(localStorage)
        .filter(key => key.startsWith(phone.storagePrefix))
        .forEach(key => localStorage.removeItem(key));
      phone.updateState({token, scheduled: [], delivered: []});
    });
    frame.contentWindow?.location.reload();
  }

  return (
    <section>
      <h2>Phone {phone.id.toUpperCase()}</h2>
      <div className="logins">
        {Object.values(testLogins).map(({label, email}) => (
          <button key={email} onClick={() => signInAs(email)}>
            {label}
            <small>{email}</small>
          </button>
        ))}
      </div>
      <div className="buttons">
        <select
          aria-label="Network"
          value={network}
          onChange={event =>
            phone.updateState({
              network: event.target.value as PhoneState['network'],
            })
          }>
          {Object.entries(networkModes).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
        <button
          disabled={!isLocating}

          onClick={() =>
            phone.sendSignal('position', {
              latitude,
              longitude,
              accuracyMetres: 20,
              timestamp: phone.getTime(),
            })
          }>
          Walk into the venue
          {!isLocating && (
            <small>Needs arrival detection, before check-in</small>
          )}
        </button>
      </div>
      <div className="buttons">
        Refuse:
        {(Object.keys(permissions) as (keyof typeof permissions)[]).map(
          name => (
            <label key={name}>
              <input
                type="checkbox"
                checked={permissions[name] === 'blocked'}
                onChange={event =>
                  phone.setPermission(
                    name,
                    event.target.checked ? 'blocked' : 'granted',
                  )
                }
              />{' '}
              {name}
            </label>
          ),
        )}
      </div>
      {isBright && <p>The screen is at full brightness.</p>}
      {delivered.slice(0, 4).map(({id, title, body}, index) => (
        <button
          key={index}
          className="notification"
          onClick={() => phone.sendSignal('press', id)}>
          {title}
          <small>{body}</small>
        </button>
      ))}
      {handOffs.map((description, index) => (
        <p key={index}>{description}</p>
      ))}
    </section>
  );
}
