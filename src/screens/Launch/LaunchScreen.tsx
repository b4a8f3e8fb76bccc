import type {ReactElement, ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {BlobPage} from '../../components/BlobPage';
import {FoyerMark} from '../../components/FoyerMark';

export function LaunchScreen({children}: {children?: ReactNode}): ReactElement {
  return (
    <BlobPage>
      <FoyerMark size={88} />
      <AppText role="heading" variant="display">
        Foyer
      </AppText>
      {children}
    </BlobPage>
  );
}
