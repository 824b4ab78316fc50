import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  height: number;
  children: (width: number) => ReactNode;
}

/** Reserves `height` and draws its chart once the width is known. */
export default function ChartFrame({ height, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={{ height }}
      // A covered screen reports a width of 0, which would unmount the chart.
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
