import type { StockFollowUp } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { SwitchRow, View } from '@/components/kit';

type Line = StockFollowUp['lines'][number];

interface LineSwitchesProps {
  lines: Line[];
  labelOf: (line: Line) => string;
  /** Product ids. */
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function LineSwitches({
  lines,
  labelOf,
  chosen,
  onChange,
}: LineSwitchesProps): ReactElement {
  return (
    <View>
      {lines.map((line) => (
        <SwitchRow
          key={line.productId}
          label={labelOf(line)}
          value={chosen.includes(line.productId)}
          onChange={(isOn) =>
            onChange(
              isOn ? [...chosen, line.productId] : chosen.filter((id) => id !== line.productId),
            )
          }
        />
      ))}
    </View>
  );
}
