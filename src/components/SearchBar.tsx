import {limits} from '@foyer/contract';
import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {
  layout,
  palette,
  radii,
  shadows,
  spacing,
  typeScale,
} from '../constants/theme';
import {IconButton} from './IconButton';
import {Row} from './layout';

type Props = {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
};

export function SearchBar({
  label,
  value,
  autoFocus,
  onChange,
}: Props): ReactElement {
  return (
    <Row gap="small" style={styles.bar}>
      <View aria-hidden>
        <SearchIcon size={20} color={palette.secondary} />
      </View>
      <TextInput
        role="searchbox"
        autoFocus={autoFocus}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondary}
        value={value}
        onChangeText={onChange}
        maxLength={limits.nameLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={XIcon}
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.card,
    paddingRight: spacing.tiny,
    borderRadius: radii.band,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.minTouchSize,
    fontSize: typeScale.body.fontSize,
    color: palette.heading,
  },
});
