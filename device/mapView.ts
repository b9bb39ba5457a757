// UNIMPLEMENTED
export type MapViewProps = object;
