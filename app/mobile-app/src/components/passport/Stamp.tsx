import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Text as SvgText, TextPath } from 'react-native-svg';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fontSizes, type StampKind } from '@rambla/tokens';
import { useServices } from '@/hooks/useAppContext';
import { passportStrings } from '@/i18n/passport.strings';
import { fontFamilies } from '@/theme';
import { STAMP_ICONS, useStampColors } from './stampStyle';

const VIEW_BOX = '-70 -70 140 140';
const SCALLOP_COUNT = 28;
const EDGE_RADIUS = 65;
const TOP_ARC = 'M-47 0A47 47 0 0 1 47 0';
const BOTTOM_ARC = 'M-55 0A55 55 0 0 0 55 0';

const SCALLOPED_EDGE = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (index / SCALLOP_COUNT) * 2 * Math.PI;
  const point = `${(EDGE_RADIUS * Math.cos(angle)).toFixed(1)} ${(EDGE_RADIUS * Math.sin(angle)).toFixed(1)}`;
  return index === 0 ? `M${point}` : `A10 10 0 0 1 ${point}`;
}).join('');

interface StampProps {
  kind: StampKind;
  size: number;
  /** Without it, the stamp is an empty outline that is still to be earned. */
  stampedAt?: string;
}

/** Decorative: the enclosing element's label must give the title and the date. */
export function Stamp({ kind, size, stampedAt }: Readonly<StampProps>): ReactElement {
  const { city } = useServices();
  const { ink, tint } = useStampColors(kind);
  const id = useId();
  const lettering = {
    fill: ink,
    fontFamily: fontFamilies.bold,
    fontSize: fontSizes.tab,
    textAnchor: 'middle',
  } as const;

  return (
    <View aria-hidden style={[styles.stamp, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Defs>
          <Path id={`${id}top`} d={TOP_ARC} />
          <Path id={`${id}bottom`} d={BOTTOM_ARC} />
        </Defs>
        {stampedAt ? (
          <G>
            <Path d={SCALLOPED_EDGE} fill={tint} stroke={ink} strokeWidth={2} />
            <Circle r={60} fill="none" stroke={ink} strokeWidth={0.8} />
            <Circle r={41} fill="none" stroke={ink} strokeWidth={1.6} />
            <Circle cx={-51} cy={6} r={2} fill={ink} />
            <Circle cx={51} cy={6} r={2} fill={ink} />
            <SvgText {...lettering} letterSpacing={1.6}>
              <TextPath href={`#${id}top`} startOffset="50%">
                {passportStrings.stampLegends[kind]}
              </TextPath>
            </SvgText>
            <SvgText {...lettering} letterSpacing={2.4}>
              <TextPath href={`#${id}bottom`} startOffset="50%">
                {city.name.toUpperCase()}
              </TextPath>
            </SvgText>
            <Path d="M-34 4H34M-28 23H28" stroke={ink} strokeWidth={0.8} />
            <SvgText {...lettering} y={17.5}>
              {formatInTimeZone(stampedAt, city.timeZone, 'd MMM yyyy').toUpperCase()}
            </SvgText>
            <Path d="M0 27l4 4-4 4-4-4z" fill={ink} />
          </G>
        ) : (
          <Circle
            r={EDGE_RADIUS}
            fill={tint}
            stroke={ink}
            strokeOpacity={0.55}
            strokeWidth={2.5}
            strokeDasharray="7 7.6"
          />
        )}
      </Svg>
      <MaterialIcons
        name={STAMP_ICONS[kind]}
        color={ink}
        size={size * (stampedAt ? 0.23 : 0.4)}
        style={stampedAt ? { marginBottom: size * 0.23 } : styles.unearnedIcon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', justifyContent: 'center' },
  unearnedIcon: { opacity: 0.7 },
});
