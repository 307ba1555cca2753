import { getNameError } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { TextField } from '../fields/TextField';
import { ListRow } from '../layout/ListRow';
import { Text } from '../Text';
import { dequeueDialog, type DialogRequest, type MenuOption } from './overlayStore';
import { SheetFrame, type SheetProps } from './SheetFrame';

type DialogProps<Kind> = Extract<DialogRequest, { kind: Kind }>;

interface DialogControls<Result> {
  sheetProps: Pick<SheetProps, 'isOpen' | 'onClose' | 'onHidden'>;
  closeDialog: (result: Result) => void;
}

/** Calls `onResult` once the sheet is hidden, with null if it was dismissed. */
function useDialog<Result>(onResult: (result: Result | null) => unknown): DialogControls<Result> {
  const [outcome, setOutcome] = useState<{ result: Result | null } | null>(null);
  const closeDialog = (result: Result | null): void =>
    setOutcome((previous) => previous ?? { result });
  return {
    closeDialog,
    sheetProps: {
      isOpen: outcome === null,
      onClose: () => closeDialog(null),
      onHidden: () => {
        dequeueDialog();
        onResult(outcome?.result ?? null);
      },
    },
  };
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  resolve,
}: DialogProps<'confirm'>): ReactElement {
  const { t } = useTranslation();
  const { sheetProps, closeDialog } = useDialog<boolean>((result) => resolve(result === true));
  const buttons = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => closeDialog(true)}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('cancel')}
        onPress={() => closeDialog(false)}
      />
    </>
  );
  return (
    <SheetFrame {...sheetProps} title={title} footer={buttons}>
      <Text color="muted">{message}</Text>
    </SheetFrame>
  );
}

export function NameDialog({
  title,
  label,
  initialName = '',
  placeholder,
  hint,
  submitLabel,
  getError,
  resolve,
}: DialogProps<'name'>): ReactElement {
  const { t } = useTranslation();
  const { sheetProps, closeDialog } = useDialog(resolve);
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = getNameError(name) ?? getError?.(name);

  function submitName(): void {
    setIsSubmitted(true);
    if (!error) closeDialog(name.trim());
  }

  return (
    <SheetFrame
      {...sheetProps}
      title={title}
      isDraggable={false}
      closesOnBackdropPress={name === initialName}
      footer={<Button label={submitLabel ?? t('save')} onPress={submitName} />}
    >
      <TextField
        label={label ?? t('name')}
        placeholder={placeholder}
        hint={hint}
        error={isSubmitted ? error : undefined}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </SheetFrame>
  );
}

export function MenuDialog({ title, options }: DialogProps<'menu'>): ReactElement {
  const { sheetProps, closeDialog } = useDialog<MenuOption>((option) => option?.onSelect());
  return (
    <SheetFrame {...sheetProps} title={title}>
      {options.map((option) => (
        <ListRow
          key={option.label}
          icon={option.icon}
          title={option.label}
          subtitle={option.description}
          isDestructive={option.isDestructive}
          hasChevron={false}
          onPress={() => closeDialog(option)}
        />
      ))}
    </SheetFrame>
  );
}
