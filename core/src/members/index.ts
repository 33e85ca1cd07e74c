export * from './departures';
export * from './names';
export * from './places';
export * from './usage';
