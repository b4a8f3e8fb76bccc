import type {ReactElement} from 'react';
import {SwitchRow} from '../../components/SwitchRow';
import {usePermission} from '../../context/usePermission';
import {useSettingsGuidance} from '../deviceActions';

type Props = {value: boolean; onChange: (value: boolean) => void};

export function ArrivalSwitch({value, onChange}: Props): ReactElement {
  const location = usePermission('location');
  const offerSettings = useSettingsGuidance();

  async function toggleDetection(isOn: boolean): Promise<void> {
    if (!isOn || (await location.requestPermission())) {
      onChange(isOn);
    } else {
      await offerSettings(
        'Location is off for Foyer',
        'Arrival detection needs your location while you use the app. Allow it in your phone’s settings.',
      );
    }
  }

  return (
    <SwitchRow
      label="Arrival detection"
      hint="On the day, while Foyer is open, your ticket comes forward within 200 m of the venue. Your location never leaves this phone and is not saved."
      value={value && location.isGranted !== false}
      onChange={toggleDetection}
    />
  );
}
