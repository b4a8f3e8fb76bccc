import type {ReactElement} from 'react';
import {Path, Rect, Svg} from 'react-native-svg';
import {palette} from '../constants/theme';

export function FoyerMark({size}: {size: number}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={palette.brand} />
      <Path d="M18 50V29a14 14 0 0 1 28 0v21Z" fill={palette.heading} />
      <Path d="M29 50V33a6 6 0 0 1 12 0v17Z" fill={palette.peachWell} />
    </Svg>
  );
}
