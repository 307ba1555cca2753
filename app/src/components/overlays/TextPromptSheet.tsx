import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../controls/Button';
import { TextField } from '../fields/TextField';
import { Sheet } from './Sheet';

interface TextPromptSheetProps<Value> {
  title: string;
  submitLabel: string;
  initialText?: string;
  invalidMessage: string;
  fieldProps: ComponentProps<typeof TextField>;
  /** Returns null for invalid text. */
  parseText: (text: string) => Value | null;
  onSubmit: (value: Value) => void;
  /** Must unmount the sheet. */
  onHidden: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** A sheet with one validated field. It opens when it is mounted. */
export function TextPromptSheet<Value>({
  title,
  submitLabel,
  initialText = '',
  invalidMessage,
  fieldProps,
  parseText,
  onSubmit,
  onHidden,
  children,
}: TextPromptSheetProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = parseText(text);

  function submitValue(): void {
    setIsSubmitted(true);
    if (value === null || !isOpen) return;
    setIsOpen(false);
    onSubmit(value);
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onHidden={onHidden}
      isDraggable={false}
      closesOnBackdropPress={text === initialText}
      footer={<Button label={submitLabel} onPress={submitValue} />}
    >
      {children}
      <TextField
        {...fieldProps}
        error={isSubmitted && value === null ? invalidMessage : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitValue}
        autoFocus
        enterKeyHint="done"
      />
    </Sheet>
  );
}
