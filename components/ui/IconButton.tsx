import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconProps } from './Icon';
import { mergeClasses } from './mergeClasses';

interface IconButtonProps extends IconProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
  /** Drawn over the icon, such as a count. */
  children?: ReactNode;
}

export function IconButton({
  label,
  onPress,
  disabled,
  className,
  children,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'size-11 items-center justify-center rounded-full active:bg-muted',
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon size={22} {...iconProps} />
      {children}
    </Pressable>
  );
}
