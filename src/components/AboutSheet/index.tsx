import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import { shareConnectionReport } from '../../store/exports/reportActions';
import { showToast } from '../../store/views/toastStore';
import { ask, closeQuestion, closeSheet } from '../../store/views/viewStore';
import { Sheet } from '../Sheet';
import { Action } from '../Sheet/Action';
import { Row, Section } from '../Sheet/Section';

const LINKS = [
  { label: 'RF Explorer website', url: 'https://rf-explorer.com' },
  { label: 'USB serial library', url: 'https://github.com/mik3y/usb-serial-for-android' },
];

function askToOpen(url: string): void {
  ask({
    title: 'Leave the app?',
    text: `This opens ${url} in your browser.`,
    noLabel: 'Cancel',
    yesLabel: 'Open',
    onYes() {
      closeQuestion();
      openURL(url).catch(() => showToast('No browser could open the link'));
    },
  });
}

export function AboutSheet(): ReactElement {
  return (
    <Sheet
      title={`About ${Constants.expoConfig?.name}`}
      actions={<Action label="Close" onPress={closeSheet} />}
      onDismiss={closeSheet}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Privacy">
          <Text style={styles.paragraph}>
            This app has no accounts and no ads. It collects no personal data and sends nothing to
            any third party. Settings and exports stay on this device until you share them.
          </Text>
        </Section>
        <Section title="Connection report">
          <Text style={styles.paragraph}>
            A file of what the app and the analyzer last said to each other, for tracking down a
            fault. It holds the latest sweeps, and no serial number.
          </Text>
          <Row>
            <Action label="Share report" onPress={shareConnectionReport} />
          </Row>
        </Section>
        <Section title="Links">
          <Text style={styles.paragraph}>
            An independent app for RF Explorer analyzers, not made or endorsed by their maker.
          </Text>
          <Row>
            {LINKS.map(({ label, url }) => (
              <Action key={url} label={label} onPress={() => askToOpen(url)} />
            ))}
          </Row>
        </Section>
        <Text style={styles.version}>Version {Constants.expoConfig?.version}</Text>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraph: { fontSize: FontSizes.body, lineHeight: 22 },
  content: { flexGrow: 1 },
  version: {
    marginTop: 'auto',
    textAlign: 'center',
    color: Colors.secondaryText,
    paddingBottom: Layout.padding,
  },
});
