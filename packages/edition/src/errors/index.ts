export * from './messageOf';
