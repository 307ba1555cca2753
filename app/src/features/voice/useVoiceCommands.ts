import type { Command } from '@eavelight/api';
import { planVoicePhrase, type VoiceFailure } from '@eavelight/core';
import { useState } from 'react';

import { useLightCommands } from '../../control';
import { useRecords } from '../../sync';
import { attachUnsavedEffects, registerUnsavedEffect } from '../effects/unsavedEffects';

interface ExecutedPhrase {
  isUnderstood: true;
  summary: string;
  outcome: 'sending' | 'sent' | 'unchanged' | 'unsent' | 'undone' | 'undoUnsent';
  undoCommands: Command[];
}

export type VoiceResult = { phrase: string } & (ExecutedPhrase | VoiceFailure);

interface VoiceCommands {
  result: VoiceResult | null;
  /** Returns whether `phrase` was understood. */
  executePhrase: (phrase: string) => boolean;
  undoResult: () => void;
  clearResult: () => void;
}

export function useVoiceCommands(): VoiceCommands {
  const commands = useLightCommands();
  const records = useRecords(({ devices, groups, scenes, effects }) => ({
    devices,
    groups,
    scenes,
    effects,
  }));
  const [result, setResult] = useState<VoiceResult | null>(null);

  /** Ignores the outcome if a later phrase has replaced `executed`. */
  function setOutcome(
    executed: VoiceResult & ExecutedPhrase,
    outcome: ExecutedPhrase['outcome'],
  ): void {
    setResult((current) => (current === executed ? { ...executed, outcome } : current));
  }

  function executePhrase(phrase: string): boolean {
    const plan = planVoicePhrase(phrase, {
      records,
      getState: (target) => commands.getState(target),
    });
    if (!plan.isUnderstood) {
      setResult({ ...plan, phrase });
      return false;
    }
    const undoCommands = attachUnsavedEffects(
      plan.commands.flatMap(({ target }) => commands.captureState(target)),
    );
    const outcome = plan.commands.length > 0 ? 'sending' : 'unchanged';
    const executed = {
      isUnderstood: true,
      phrase,
      summary: plan.summary,
      outcome,
      undoCommands,
    } as const;
    setResult(executed);
    for (const { previewEffect } of plan.commands) {
      if (previewEffect) registerUnsavedEffect(previewEffect);
    }
    if (outcome === 'sending') {
      void commands
        .sendCommands(plan.commands)
        .then((isSent) => setOutcome(executed, isSent ? 'sent' : 'unsent'));
    }
    return true;
  }

  function undoResult(): void {
    if (!result?.isUnderstood) return;
    const undoing = { ...result, outcome: 'sending' } as const;
    setResult(undoing);
    void commands
      .sendCommands(result.undoCommands)
      .then((isSent) => setOutcome(undoing, isSent ? 'undone' : 'undoUnsent'));
  }

  return { result, executePhrase, undoResult, clearResult: () => setResult(null) };
}
