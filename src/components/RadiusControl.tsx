// The choice of 500 m, 1 km or 2 km.

import type { ReactNode } from 'react';
import { ALERT_RADII_M, type AlertRadiusM } from '../domain/destination';
import { formatRadius } from '../domain/format';
import { SegmentedControl } from './SegmentedControl';

interface Props {
  label: string;
  radiusM: AlertRadiusM;
  onChange: (radiusM: AlertRadiusM) => void;
}

export function RadiusControl({ label, radiusM, onChange }: Props): ReactNode {
  return (
    <SegmentedControl
      label={label}
      options={ALERT_RADII_M}
      value={radiusM}
      formatOption={formatRadius}
      onChange={onChange}
    />
  );
}
