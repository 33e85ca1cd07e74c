export * from './mentions';
export * from './suggestions';
export * from './thread';
