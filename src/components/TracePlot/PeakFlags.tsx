import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import type { Confidence, Peak } from '../../services/spectrum/peaks';
import { clamp, MHZ } from '../../store/readouts';
import { xOf, type FrequencyAxis } from '../Chart/frequencyAxis';
import { Label, labelWidth } from '../Chart/Label';

interface Props {
  peaks: Peak[];
  axis: FrequencyAxis;
  toY: (levelDbm: number) => number;
  isGreyed: boolean;
}

const CONFIDENCES: Confidence[] = ['low', 'medium', 'high'];
const LABEL_RISE = 14;

export function PeakFlags({ peaks, axis, toY, isGreyed }: Props): ReactElement {
  const flagsOf = (confidence: Confidence): string =>
    peaks
      .filter((peak) => peak.confidence === confidence)
      .map(({ freqHz, levelDbm }) => `M${xOf(axis, freqHz)} ${toY(levelDbm) - 3}l-5 -8h10z`)
      .join('');

  // Stronger peaks are named first, and a name that would cover another is left out.
  const labels: { text: string; x: number; y: number }[] = [];
  for (const { freqHz, levelDbm, confidence } of [...peaks].sort((a, b) => b.snrDb - a.snrDb)) {
    const text = (freqHz / MHZ).toFixed(3);
    const width = labelWidth(text);
    const x = clamp(xOf(axis, freqHz), width / 2, axis.width - width / 2);
    const isFree = labels.every((other) => Math.abs(other.x - x) > width);
    const y = Math.max(9, toY(levelDbm) - LABEL_RISE);
    if (confidence !== 'low' && isFree) labels.push({ text, x, y });
  }
  return (
    <>
      {CONFIDENCES.map((confidence) => (
        <Path
          key={confidence}
          d={flagsOf(confidence)}
          fill={isGreyed ? Colors.stale : Colors.confidence[confidence]}
          testID={`flags-${confidence}`}
        />
      ))}
      {labels.map(({ text, x, y }, index) => (
        <Label key={index} x={x} y={y} anchor="middle">
          {text}
        </Label>
      ))}
    </>
  );
}
