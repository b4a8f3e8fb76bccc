import type {LucideIcon} from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {palette} from '../constants/theme';
import {AppText} from './AppText';
import {IconWell} from './IconWell';
import {Fill, Row} from './layout';
import {Touchable} from './Touchable';

type Props = {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onPress?: () => void;
  children?: ReactNode;
};

export function DetailRow({
  icon,
  title,
  detail,
  onPress,
  children,
}: Props): ReactElement {
  const content = (
    <Row>
      <IconWell icon={icon} />
      <Fill>
        <AppText variant="label">{title}</AppText>
        {detail ? (
          <AppText variant="detail" selectable={!onPress}>
            {detail}
          </AppText>
        ) : null}
      </Fill>
      {children}
      {onPress && (
        <ChevronRightIcon aria-hidden size={20} color={palette.inputBorder} />
      )}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.target}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({target: {justifyContent: 'center'}});
