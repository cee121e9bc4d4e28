import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { findWaysWithin, type Trail } from '@rambla/core';
import { radii } from '@rambla/tokens';
import { useStampColors } from '@/components/passport/stampStyle';
import { useTrailLegs } from '@/hooks/useTrailLegs';
import { useWalkingGraph } from '@/hooks/useWalkingGraph';
import { useColors } from '@/theme';
import { createPathData, createSketchProjection, SKETCH_HEIGHT, SKETCH_WIDTH } from './routeSketch';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface TrailSketchProps {
  trail: Trail;
  visitedStopIds: ReadonlySet<string>;
}

/** The trail's route over the streets around it, drawn from the walking graph. */
export function TrailSketch({ trail, visitedStopIds }: Readonly<TrailSketchProps>): ReactElement {
  const colors = useColors();
  const { ink, tint } = useStampColors(trail.theme);
  const graph = useWalkingGraph();
  const legs = useTrailLegs(trail);

  const { projection, routePath, streetsPath } = useMemo(() => {
    const lines = legs.map((leg) => leg.points);
    const projection = createSketchProjection([...trail.stops, ...lines.flat()]);
    const streets = graph ? findWaysWithin(graph, projection.bounds) : [];
    return {
      projection,
      routePath: createPathData(lines, projection),
      streetsPath: createPathData(streets, projection),
    };
  }, [trail, legs, graph]);

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tint }]} testID="trail-sketch">
      <Svg width="100%" height="100%" viewBox={`0 0 ${SKETCH_WIDTH} ${SKETCH_HEIGHT}`}>
        <Path d={streetsPath} stroke={ink} strokeOpacity={0.17} strokeWidth={1} {...LINE_PROPS} />
        <Path d={routePath} stroke={tint} strokeWidth={8} {...LINE_PROPS} />
        <Path d={routePath} stroke={ink} strokeWidth={3.5} {...LINE_PROPS} />
        {trail.stops.map((stop) => {
          const { x, y } = projection.projectPoint(stop);
          const fill = visitedStopIds.has(stop.id) ? ink : colors.card;
          return (
            <Circle key={stop.id} cx={x} cy={y} r={5} fill={fill} stroke={ink} strokeWidth={2.5} />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: SKETCH_WIDTH / SKETCH_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
});
