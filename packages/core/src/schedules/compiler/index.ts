export * from './compile';
export {
  type CompiledEntry,
  type CompilerSchedule,
  type EntryEvent,
  replayEntries,
} from './entries';
