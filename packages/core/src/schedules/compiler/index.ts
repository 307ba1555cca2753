export * from './compile';
export { type CompiledEntry, type CompilerSchedule, replayEntries } from './entries';
