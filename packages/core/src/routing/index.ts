export * from './createWalkingGraph';
export * from './findRoute';
export * from './graphFormat';
export { getLineLengthMeters, METERS_PER_LATITUDE_DEGREE } from './polyline';
export * from './route.types';
export { getDistanceToWalkableWay, MAX_SNAP_DISTANCE_METERS } from './snapToGraph';
export * from './walkingGraph.types';
export * from './walkingTime';
