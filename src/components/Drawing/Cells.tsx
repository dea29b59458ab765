import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { CellPath } from './cellPaths';

interface Props {
  paths: CellPath[];
  palette: string[];
  /** From the paths' units to dp. */
  scale?: number;
}

/** A stroke of one pixel is drawn as a hairline, which leaves stray dots that look like carriers. */
const THINNEST = 1.005;

/** An update leaves many of a layer's paths as they were. */
export const MemoPath = memo(Path);

export function Cells({ paths, palette, scale = 1 }: Props): ReactElement {
  return (
    <G transform={`scale(${scale})`} fill="none">
      {paths.map(({ colour, height, d }) => (
        <MemoPath
          key={`${colour} ${height}`}
          d={d}
          stroke={palette[colour]}
          strokeWidth={Math.max(height, THINNEST)}
        />
      ))}
    </G>
  );
}
