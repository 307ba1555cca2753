export * from './parseVoiceCommand';
export * from './planVoiceCommand';
export type * from './voiceCommand';
