import type { ComponentProps, ReactElement } from 'react';

interface FormProps extends Omit<ComponentProps<'form'>, 'onSubmit'> {
  onSubmit: () => void;
}

/** While a field shows an error, submitting focuses that field instead of calling `onSubmit`. */
export function Form({ onSubmit, ...formProps }: FormProps): ReactElement {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        const invalidField = event.currentTarget.querySelector<HTMLElement>('[aria-invalid=true]');
        if (invalidField) invalidField.focus();
        else onSubmit();
      }}
      {...formProps}
    />
  );
}
