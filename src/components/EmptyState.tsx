import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../constants/theme';
import {AppText} from './AppText';
import {IconWell} from './IconWell';
import {Column} from './layout';

type Props = {
  icon: LucideIcon;
  title: string;
  hint: string;
  children?: ReactNode;
};

export function EmptyState({icon, title, hint, children}: Props): ReactElement {
  return (
    <Column style={styles.container}>
      <IconWell icon={icon} size={72} />
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText variant="detail" align="center">
        {hint}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 32,
  },
});
