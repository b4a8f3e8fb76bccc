import type {User} from '@foyer/contract';
import type {ReactElement} from 'react';
import {SwitchRow} from '../../components/SwitchRow';

type Privacy = Pick<User, 'inDirectory' | 'acceptsMeetings'>;

type Props = {values: Privacy; onChange: (changes: Partial<Privacy>) => void};

export function PrivacySwitches({values, onChange}: Props): ReactElement {
  return (
    <>
      <SwitchRow
        label="Show me in the directory"
        hint="When off, only people you connect with, message or ask to meet can see your profile."
        value={values.inDirectory}
        onChange={inDirectory => onChange({inDirectory})}
      />
      <SwitchRow
        label="Allow meeting requests"
        hint="People who can see your profile may ask for 15 minutes. You can decline."
        value={values.acceptsMeetings}
        onChange={acceptsMeetings => onChange({acceptsMeetings})}
      />
    </>
  );
}
