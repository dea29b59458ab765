import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, Text } from 'react-native-paper';
import { Layout } from '../../constants/Layout';
import { closeQuestion, type Asked } from '../../store/views/viewStore';
import { Action } from './Action';

export function Question({ title, text, noLabel, yesLabel, onYes }: Asked): ReactElement {
  return (
    <Dialog visible onDismiss={closeQuestion} style={styles.dialog}>
      <Dialog.Title>{title}</Dialog.Title>
      <Dialog.Content>
        <Text>{text}</Text>
      </Dialog.Content>
      <Dialog.Actions>
        <Action label={noLabel} onPress={closeQuestion} />
        <Action label={yesLabel} onPress={onYes} />
      </Dialog.Actions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '85%', maxWidth: 420, borderRadius: Layout.radius },
});
