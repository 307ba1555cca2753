import { isQuestion, removeAdverbBack } from './lexicon';
import { isKnownWord } from './matchNames';
import { getSpokenBrightness, hasConflict, hasWordOfCategory, parseAction } from './parseAction';
import { splitWords } from './splitWords';
import { filterTokens, hasToken, isTokenType, type Token, tokenizeWords } from './tokenize';
import {
  createVoiceFailure,
  type VoiceCommand,
  type VoiceInterpretation,
  type VoiceNames,
} from './voiceCommand';

const MAX_VOICE_PHRASE_LENGTH = 300;

/**
 * Whether the unknown word at `index` could name a target. It cannot only when the phrase is about
 * lights, has named its target or begun a reason, and has the word outside a noun's position.
 */
function isPossibleName(tokens: readonly Token[], index: number): boolean {
  const precedingTokens = tokens.slice(0, index);
  const isInReason = hasToken(precedingTokens, 'clause') && hasToken(precedingTokens, 'light');
  if (!hasWordOfCategory(tokens, 'light') || !(isInReason || hasToken(tokens, 'group')))
    return true;
  const previous = tokens[index - 1];
  const isInfinitive = isInReason && previous?.words[0] === 'to';
  return (
    (!isInfinitive &&
      isTokenType(previous, 'determiner', 'preposition', 'conjunction', 'group', 'light', 'on')) ||
    isTokenType(tokens[index + 1], 'light', 'group', 'conjunction')
  );
}

function findUnknownName(tokens: readonly Token[]): string | null {
  const startIndex = tokens.findIndex(
    (token, index) => token.type === 'unknown' && isPossibleName(tokens, index),
  );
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

/** An action between two names, as in "porch on and dim the garage", makes two commands. */
function hasSeveralCommands(tokens: readonly Token[]): boolean {
  const types = tokens.map(({ type }) => type);
  const between = tokens.slice(types.indexOf('group'), types.lastIndexOf('group'));
  return hasToken(
    between,
    'verb',
    'off',
    'brighten',
    'dim',
    'increase',
    'decrease',
    'color',
    'white',
    'preset',
    'level',
  );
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

function interpretTokens(tokens: readonly Token[], names: VoiceNames): VoiceInterpretation {
  if (hasToken(tokens, 'unsupported') || hasConflict(tokens) || hasSeveralCommands(tokens))
    return createVoiceFailure();
  const action = parseAction(tokens);
  const [preset] = filterTokens(tokens, 'preset');
  const unknownName = findUnknownName(tokens);
  if (unknownName !== null) {
    const isCommand = action !== null || hasToken(tokens, 'preset', 'scene', 'effect');
    return isCommand ? createVoiceFailure('unknown_name', unknownName) : createVoiceFailure();
  }

  const groupTokens = filterTokens(tokens, 'group');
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

  // A scene or effect named like a command, such as "Warm White", needs "scene" or "play".
  const presets = filterTokens(tokens, 'preset');
  if (
    presets.length > 0 &&
    !hasToken(tokens, 'scene', 'effect') &&
    presets.every((preset) => preset.words.every(isKnownWord))
  ) {
    const groupNames = { groups: names.groups, scenes: [], effects: [] };
    const interpretation = interpretTokens(tokenizeWords(words, groupNames), groupNames);
    if (interpretation.isUnderstood) return interpretation;
  }
  return interpretTokens(tokens, names);
}

/** Returns null unless `phrase` is one immediate lighting command whose names are all known. */
export function parseVoiceCommand(phrase: string, names: VoiceNames): VoiceCommand | null {
  const interpretation = interpretVoicePhrase(phrase, names);
  return interpretation.isUnderstood ? interpretation.command : null;
}
