import { hasSeveralCommands, selectRequestTokens, selectTargetGroups } from './clauses';
import { isQuestion, removeAdverbBack } from './idioms';
import { isKnownWord } from './matchNames';
import { getSpokenBrightness, hasConflict, parseAction } from './parseAction';
import { splitWords } from './splitWords';
import { filterTokens, hasToken, isTokenType, type Token } from './token';
import { tokenizeWords } from './tokenize';
import {
  createVoiceFailure,
  type VoiceCommand,
  type VoiceInterpretation,
  type VoiceNames,
} from './voiceCommand';

const MAX_VOICE_PHRASE_LENGTH = 300;

function findUnknownName(tokens: readonly Token[]): string | null {
  const startIndex = tokens.findIndex(({ type }) => type === 'unknown');
  if (startIndex === -1) return null;
  const endIndex = tokens.findIndex(
    (token, index) => index > startIndex && !isTokenType(token, 'unknown', 'group'),
  );
  const precedingCount = isTokenType(tokens[startIndex - 1], 'group') ? 1 : 0;
  const nameTokens = tokens.slice(
    startIndex - precedingCount,
    endIndex === -1 ? undefined : endIndex,
  );
  return nameTokens.flatMap(({ words }) => words).join(' ');
}

function interpretPreset(
  preset: Token & { type: 'preset' },
  tokens: readonly Token[],
  names: VoiceNames,
  groupIds: string[],
): VoiceInterpretation {
  const spokenName = preset.words.join(' ');
  if (new Set(preset.records.map(({ name }) => splitWords(name).join(''))).size > 1) {
    return createVoiceFailure('ambiguous_name', spokenName);
  }
  const records = new Set(preset.records);
  const effect = names.effects.find((candidate) => records.has(candidate));
  const scenes = names.scenes.filter(
    (scene) => records.has(scene) && (groupIds.length === 0 || groupIds.includes(scene.groupId)),
  );
  const sceneIdsByGroup = new Map(scenes.map((scene) => [scene.groupId, scene.id]));
  const hasScenes = sceneIdsByGroup.size >= Math.max(1, groupIds.length);
  const prefersScene =
    hasToken(tokens, 'scene') || (groupIds.length > 0 && !hasToken(tokens, 'effect'));
  const brightness = getSpokenBrightness(tokens);

  if (hasScenes && (prefersScene || !effect)) {
    const sceneIds = [...sceneIdsByGroup.values()];
    return {
      isUnderstood: true,
      command: {
        kind: 'recallScene',
        sceneIds,
        groupIds: [...sceneIdsByGroup.keys()],
        ...brightness,
      },
    };
  }
  if (!effect) return createVoiceFailure('unknown_name', spokenName);
  return {
    isUnderstood: true,
    command: { kind: 'playEffect', effectId: effect.id, groupIds, ...brightness },
  };
}

function interpretTokens(phraseTokens: readonly Token[], names: VoiceNames): VoiceInterpretation {
  const tokens = selectRequestTokens(phraseTokens);
  if (hasToken(tokens, 'unsupported') || hasConflict(tokens) || hasSeveralCommands(tokens))
    return createVoiceFailure();
  const action = parseAction(tokens);
  const [preset] = filterTokens(tokens, 'preset');
  const unknownName = findUnknownName(tokens);
  if (unknownName === '1' && action && hasToken(tokens, 'light')) {
    return createVoiceFailure('ambiguous_name', 'one light');
  }
  if (unknownName !== null) {
    const isCommand = action !== null || hasToken(tokens, 'preset', 'scene', 'effect');
    return isCommand ? createVoiceFailure('unknown_name', unknownName) : createVoiceFailure();
  }

  const groupTokens = selectTargetGroups(tokens);
  const ambiguousGroup = groupTokens.find(({ records }) => records.length > 1);
  if (ambiguousGroup) return createVoiceFailure('ambiguous_name', ambiguousGroup.words.join(' '));
  const groupIds = [...new Set(groupTokens.flatMap(({ records }) => records.map(({ id }) => id)))];

  if (preset) {
    // "At sunset" is a time, although Sunset is an effect.
    const isTime = tokens[tokens.indexOf(preset) - 1]?.words[0] === 'at';
    return isTime ? createVoiceFailure() : interpretPreset(preset, tokens, names, groupIds);
  }
  return action ? { isUnderstood: true, command: { ...action, groupIds } } : createVoiceFailure();
}

/** Like `parseVoiceCommand`, with the reason when `phrase` is not understood. */
export function interpretVoicePhrase(phrase: string, names: VoiceNames): VoiceInterpretation {
  if (phrase.length > MAX_VOICE_PHRASE_LENGTH) return createVoiceFailure();
  const words = removeAdverbBack(splitWords(phrase));
  if (isQuestion(words)) return createVoiceFailure();
  const tokens = tokenizeWords(words, names);
  const interpretation = interpretTokens(tokens, names);
  const presets = filterTokens(tokens, 'preset');
  if (presets.length === 0 || hasToken(tokens, 'scene', 'effect')) return interpretation;

  // Without "scene" or "play", the words of a scene or effect can have their ordinary meaning: in
  // "warm white", which is a command, and in "good night, lights off", which has another.
  const hasOrdinaryMeaning =
    presets.every((preset) => preset.words.every(isKnownWord)) ||
    (!interpretation.isUnderstood && interpretation.name === null);
  if (!hasOrdinaryMeaning) return interpretation;
  const groupNames = { groups: names.groups, scenes: [], effects: [] };
  const ordinaryInterpretation = interpretTokens(tokenizeWords(words, groupNames), groupNames);
  return ordinaryInterpretation.isUnderstood ? ordinaryInterpretation : interpretation;
}

/** Returns null unless `phrase` is one immediate lighting command whose names are all known. */
export function parseVoiceCommand(phrase: string, names: VoiceNames): VoiceCommand | null {
  const interpretation = interpretVoicePhrase(phrase, names);
  return interpretation.isUnderstood ? interpretation.command : null;
}
