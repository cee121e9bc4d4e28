import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { findWaysWithin, type Trail } from '@rambla/core';
import { useStampColors } from '@/components/passport/stampStyle';
import { Reveal } from '@/components/ui';
import { useTrailLegs } from '@/hooks/useTrailLegs';
import { useWalkingGraphState } from '@/hooks/useWalkingGraph';
import { useColors } from '@/theme';
import { createPathData, createSketchProjection, SKETCH_HEIGHT, SKETCH_WIDTH } from './routeSketch';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export interface RouteDrawingProps {
  trail: Trail;
  visitedStopIds: ReadonlySet<string>;
}

/** The trail's route over the streets around it. It is empty while the walking graph loads. */
export function RouteDrawing({
  trail,
  visitedStopIds,
}: Readonly<RouteDrawingProps>): ReactElement | null {
  const colors = useColors();
  const { ink, tint } = useStampColors(trail.theme);
  const { graph, status } = useWalkingGraphState();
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
  if (!graph && status !== 'failed') return null;

  return (
    <Reveal distance={0} style={StyleSheet.absoluteFill}>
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
    </Reveal>
  );
}
