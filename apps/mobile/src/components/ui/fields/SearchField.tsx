import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <Input
        {...props}
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" color="textSecondary" />
      </View>
      {props.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget - spacing.xs },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
