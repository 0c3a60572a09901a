import { type ComponentProps, useId } from 'react';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...props }: TextFieldProps) {
  const errorId = useId();
  return (
    <div className="text-field">
      <label>
        {label}
        <input aria-invalid={Boolean(errorMessage)} aria-describedby={errorId} {...props} />
      </label>
      <p id={errorId} className="error-text" role="alert">
        {errorMessage}
      </p>
    </div>
  );
}
