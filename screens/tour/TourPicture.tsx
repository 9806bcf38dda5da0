import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/Icon';
import { colors, type Tone } from '@/constants/theme';
import { useIsShortPhone } from '@/hooks/use-is-short-phone';

const [WIDTH, HEIGHT] = [272, 240];

interface Picture {
  shapes: ReactElement;
  icons: { name: IconName; x: number; y: number; size: number; tone?: Tone }[];
}

function Panel({
  box: [x, y, width, height],
  lit,
}: {
  box: [number, number, number, number];
  lit?: boolean;
}): ReactElement {
  return (
    <Rect
      x={x}
      y={y}
      width={width}
      height={height}
      rx={22}
      fill={colors.card}
      stroke={lit ? colors.goldDeep : colors.border}
    />
  );
}

function Line({
  x,
  y,
  width,
  lit,
}: {
  x: number;
  y: number;
  width: number;
  lit?: boolean;
}): ReactElement {
  return (
    <Rect x={x} y={y} width={width} height={7} rx={3.5} fill={lit ? colors.gold : colors.border} />
  );
}

const toolIcons: IconName[] = ['mail', 'credit-card', 'mic', 'edit-3', 'search', 'file-text'];
const toolCorner = (index: number): [number, number] => [
  4 + (index % 3) * 92,
  34 + Math.floor(index / 3) * 92,
];
const widgetIcons: IconName[] = ['sunrise', 'sunset', 'mail', 'send'];
const widgetCorner = (index: number): [number, number] => [
  22 + (index % 2) * 120,
  6 + Math.floor(index / 2) * 120,
];
const pillarIcons: IconName[] = ['check-square', 'users', 'compass'];
const pillarTop = (index: number): number => (index === 1 ? 16 : 44);
const alertIcons: IconName[] = ['clock', 'users', 'radio'];

const pictures = {
  atlas: {
    shapes: (
      <>
        <G fill="none" stroke={colors.border} strokeWidth={1.5}>
          <Circle cx={136} cy={120} r={112} fill={colors.card} />
          <Ellipse cx={136} cy={120} rx={40} ry={112} />
          <Ellipse cx={136} cy={120} rx={84} ry={112} />
          <Path d="M24 120h224M40 62h192M40 178h192" />
        </G>
        {[
          [98, 72, 9],
          [184, 104, 13],
          [72, 146, 6],
          [158, 184, 7],
        ].map(([x, y, r = 0]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={r}
            fill={colors.gold}
            stroke={colors.goldEdge}
            strokeWidth={r * 2}
          />
        ))}
      </>
    ),
    icons: [],
  },
  brief: {
    shapes: (
      <>
        {Array.from({ length: 29 }, (_, index) => {
          const height = 14 + 96 * Math.abs(Math.sin(index * 1.3) * Math.sin((index + 1) / 9.5));
          return (
            <Rect
              key={index}
              x={7 + index * 9}
              y={76 - height / 2}
              width={5}
              height={height}
              rx={2.5}
              fill={index < 18 ? colors.gold : colors.border}
            />
          );
        })}
        <Circle
          cx={136}
          cy={190}
          r={36}
          fill={colors.gold}
          stroke={colors.goldEdge}
          strokeWidth={20}
        />
      </>
    ),
    icons: [{ name: 'play', x: 139, y: 190, size: 30, tone: 'onGold' }],
  },
  pillars: {
    shapes: (
      <>
        {pillarIcons.map((name, index) => (
          <G key={name} transform={`translate(${4 + index * 92} ${pillarTop(index)})`}>
            <Panel box={[0, 0, 80, 180]} lit={index === 1} />
            <Line x={14} y={96} width={52} lit />
            <Line x={14} y={116} width={40} />
            <Line x={14} y={136} width={46} />
          </G>
        ))}
      </>
    ),
    icons: pillarIcons.map((name, index) => ({
      name,
      x: 44 + index * 92,
      y: pillarTop(index) + 48,
      size: 32,
    })),
  },
  tools: {
    shapes: (
      <>
        {toolIcons.map((name, index) => (
          <Panel key={name} box={[...toolCorner(index), 80, 80]} lit={name === 'search'} />
        ))}
      </>
    ),
    icons: toolIcons.map((name, index) => ({
      name,
      x: toolCorner(index)[0] + 40,
      y: toolCorner(index)[1] + 40,
      size: 30,
    })),
  },
  widgets: {
    shapes: (
      <>
        {widgetIcons.map((name, index) => (
          <G key={name} transform={`translate(${widgetCorner(index).join(' ')})`}>
            <Panel box={[0, 0, 108, 108]} lit={index === 0} />
            <Line x={16} y={64} width={72} lit={index === 0} />
            <Line x={16} y={82} width={48} />
          </G>
        ))}
      </>
    ),
    icons: widgetIcons.map((name, index) => ({
      name,
      x: widgetCorner(index)[0] + 30,
      y: widgetCorner(index)[1] + 32,
      size: 26,
    })),
  },
  notifications: {
    shapes: (
      <>
        {alertIcons.map((name, index) => (
          <G key={name} transform={`translate(4 ${8 + index * 78})`}>
            <Panel box={[0, 0, 264, 68]} lit={index === 0} />
            <Line x={64} y={21} width={110 - index * 14} lit={index === 0} />
            <Line x={64} y={39} width={170} />
          </G>
        ))}
      </>
    ),
    icons: alertIcons.map((name, index) => ({ name, x: 38, y: 42 + index * 78, size: 24 })),
  },
  privacy: {
    shapes: (
      <>
        {[114, 86, 58].map((r) => (
          <Circle key={r} cx={136} cy={120} r={r} fill={r === 58 ? colors.gold : colors.goldTint} />
        ))}
      </>
    ),
    icons: [{ name: 'shield', x: 136, y: 120, size: 56, tone: 'onGold' }],
  },
} satisfies Record<string, Picture>;

export type TourTopic = keyof typeof pictures;

export function TourPicture({ topic }: { topic: TourTopic }): ReactElement {
  const { shapes, icons }: Picture = pictures[topic];
  const scale = useIsShortPhone() ? 0.7 : 1;
  const fitted = { transform: [{ scale }], marginVertical: (HEIGHT * (scale - 1)) / 2 };
  return (
    <View aria-hidden style={[styles.picture, fitted]}>
      <Svg width={WIDTH} height={HEIGHT}>
        {shapes}
      </Svg>
      {icons.map(({ x, y, ...icon }) => (
        <View
          key={icon.name}
          style={[styles.icon, { left: x - icon.size / 2, top: y - icon.size / 2 }]}
        >
          <Icon {...icon} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
  icon: { position: 'absolute' },
});
