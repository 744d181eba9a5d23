import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelInput(props: TextInputProps): ReactElement {
  return <TextInput {...props} style={styles.input} />;
}

const styles = StyleSheet.create({
  section: { backgroundColor: 'white', borderRadius: 12, gap: 8, padding: 12 },
  title: { fontWeight: 'bold' },
  input: { borderColor: 'lightgray', borderRadius: 6, borderWidth: 1, color: 'black', padding: 8 },
});
