import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg';

import { colors } from '../../globalStyles';

const HEIGHT = 148;
const FLOOR = HEIGHT - 24;
// The line keeps clear of the figures above it and of the band's name below it.
const LINE = { top: 26, bottom: FLOOR - 28 };

/** Gives a value's height. The span is at least a tenth of the values, so a small change looks small. */
const heightsFor = values => {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(most - least, most / 10);
  const top = (least + most + span) / 2;
  return value => {
    const y = LINE.top + ((top - value) / span) * (LINE.bottom - LINE.top);
    return Math.min(Math.max(y, 0), FLOOR);
  };
};

const Label = ({ color, bold, ...text }) => {
  const { caption, button } = useTheme().fonts;
  const { fontFamily } = bold ? button : caption;
  return (
    <Text
      fill={colors[color]}
      fontFamily={fontFamily}
      fontSize={caption.fontSize}
      textAnchor="middle"
      {...text}
    />
  );
};

const Band = ({ label, top, bottom, width }) => (
  <G>
    <Rect y={top} width={width} height={bottom - top} fill={colors.successSoft} />
    {top > 0 && top < FLOOR && (
      <Line x2={width} y1={top} y2={top} stroke={colors.success} strokeDasharray="3 4" />
    )}
    {bottom === FLOOR && bottom - top > 20 && (
      <Label x={8} y={FLOOR - 7} textAnchor="start" color="success">
        {label}
      </Label>
    )}
  </G>
);

/** A few `{ value, figure, day }` from left to right, over an optional `band` of `{ from, to, label }`. */
export const TrendChart = ({ points, band }) => {
  const [width, setWidth] = useState(0);
  const yOf = heightsFor(points.map(({ value }) => value));
  const placed = points.map((point, i) => ({
    ...point,
    x: ((i + 0.5) * width) / points.length,
    y: yOf(point.value),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={points.map(({ day, figure }) => `${day}: ${figure}`).join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT} opacity={width > 0 ? 1 : 0}>
        {band && (
          <Band label={band.label} top={yOf(band.to)} bottom={yOf(band.from)} width={width} />
        )}
        <Line x2={width} y1={FLOOR} y2={FLOOR} stroke={colors.outline} />
        <Polyline
          points={placed.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
        />
        {placed.map(({ x, y, figure, day }, i) => (
          <G key={i}>
            <Circle
              cx={x}
              cy={y}
              r={4.5}
              fill={i === points.length - 1 ? colors.primary : colors.surface}
              stroke={colors.primary}
              strokeWidth={2}
            />
            <Label x={x} y={y - 12} color="ink" bold>
              {figure}
            </Label>
            <Label x={x} y={HEIGHT - 6} color="muted">
              {day}
            </Label>
          </G>
        ))}
      </Svg>
    </View>
  );
};
