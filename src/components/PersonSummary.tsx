import type {Person} from '@foyer/contract';
import type {ReactElement, ReactNode} from 'react';
import {joinParts} from '../utils/text';
import {AppText} from './AppText';
import {Avatar} from './Avatar';
import {Fill, Row} from './layout';

type Props = {
  person: Omit<Person, 'id'>;
  isLogo?: boolean;
  children?: ReactNode;
};

export function PersonSummary({
  person: {name, title, company, photoKey},
  isLogo,
  children,
}: Props): ReactElement {
  const position = joinParts(title, company);
  return (
    <Row>
      <Avatar name={name} photoKey={photoKey} isLogo={isLogo} />
      <Fill>
        <AppText variant="strong" numberOfLines={3}>
          {name}
        </AppText>
        {position !== '' && (
          <AppText variant="detail" numberOfLines={4}>
            {position}
          </AppText>
        )}
      </Fill>
      {children}
    </Row>
  );
}
