import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {palette, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Column, Fill} from './layout';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  text: string;
  isExpanded: boolean;
  onPress: () => void;
};

/** A read-only field that reveals its picker when pressed. */
export function DisclosureField({
  label,
  text,
  isExpanded,
  onPress,
}: Props): ReactElement {
  return (
    <Column gap="tiny">
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.field}>
        <Fill>
          <AppText color="heading">{text}</AppText>
        </Fill>
        <ChevronDownIcon aria-hidden size={20} color={palette.secondary} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radii.input,
    backgroundColor: palette.surface,
  },
});
