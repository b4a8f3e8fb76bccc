import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Avatar} from './Avatar';
import {Card} from './Card';
import {Column} from './layout';

type Props = {
  name: string;
  description: string;
  photoKey: string | null;
  isLogo?: boolean;
  children?: ReactNode;
};

export function IdentityCard({
  name,
  description,
  photoKey,
  isLogo,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <View style={styles.backdrop} />
      <Column gap="small" style={styles.identity}>
        <Avatar name={name} photoKey={photoKey} isLogo={isLogo} size={96} />
        <AppText role="heading" variant="title" align="center">
          {name}
        </AppText>
        {description !== '' && (
          <AppText variant="detail" align="center">
            {description}
          </AppText>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 68,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    backgroundColor: palette.peachEdge,
  },
  identity: {alignItems: 'center', paddingVertical: spacing.tiny},
});
