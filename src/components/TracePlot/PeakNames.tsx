import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes } from '../../constants/Layout';
import type { Peak } from '../../services/spectrum/peaks/peakTracker';
import { clamp, formatDigits } from '../../services/units';
import { xOf, type FrequencyAxis } from '../Chart/frequencyAxis';

interface Props {
  peaks: readonly Peak[];
  axis: FrequencyAxis;
  toY: (levelDbm: number) => number;
}

interface Name {
  text: string;
  left: number;
  top: number;
}

const WIDTH = 52;
const RISE = 25;

const PeakName = memo(function PeakName({ text, left, top }: Name): ReactElement {
  return (
    <Text allowFontScaling={false} style={[styles.name, { left, top }]}>
      {text}
    </Text>
  );
});

/** The carriers' frequencies, strongest first. Plain text, which is laid out far faster than SVG text. */
export function PeakNames({ peaks, axis, toY }: Props): ReactElement[] {
  const names: Name[] = [];
  const candidates = peaks
    .filter((peak) => peak.confidence !== 'low')
    .sort((a, b) => b.snrDb - a.snrDb);
  for (const { freqHz, accuracyHz, levelDbm } of candidates) {
    const left = clamp(Math.round(xOf(axis, freqHz) - WIDTH / 2), 0, axis.width - WIDTH);
    const isFree = names.every((other) => Math.abs(other.left - left) > WIDTH);
    if (!isFree) continue;
    const top = Math.max(0, Math.round(toY(levelDbm)) - RISE);
    names.push({ text: formatDigits(freqHz, accuracyHz), left, top });
  }
  return names
    .sort((a, b) => a.left - b.left)
    .map((name) => <PeakName key={name.text} {...name} />);
}

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    width: WIDTH,
    textAlign: 'center',
    fontSize: FontSizes.axis,
    lineHeight: 14,
    color: Colors.secondaryText,
    userSelect: 'none',
  },
});
