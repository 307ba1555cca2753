export * from './fakeTime';
export * from './memoryBackend';
export * from './memoryHost';
export * from './simulatedNetwork';
export * from './testNetwork';
