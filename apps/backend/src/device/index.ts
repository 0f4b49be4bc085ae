export * from './installStore';
export * from './openDevice';
