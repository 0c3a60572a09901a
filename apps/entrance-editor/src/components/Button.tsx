import type { ComponentProps } from 'react';

import { Icon, type IconName } from './Icon.tsx';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'plain';
  icon?: IconName;
}

export function Button({ variant = 'secondary', icon, children, ...props }: ButtonProps) {
  return (
    <button type="button" className={`button button-${variant}`} {...props}>
      {icon && <Icon name={icon} />}
      {children}
    </button>
  );
}
