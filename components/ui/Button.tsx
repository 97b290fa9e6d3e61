import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

const getButtonClasses = cva(
  'min-h-[50px] flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        outline: 'border border-border bg-card',
        destructive: 'bg-destructive-tint',
        link: 'min-h-11',
      },
      disabled: { true: 'opacity-40' },
    },
  },
);

const CONTENT_COLORS = {
  primary: 'primaryForeground',
  outline: 'foreground',
  destructive: 'destructive',
  link: 'accent',
} satisfies Record<string, ColorToken>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactElement {
  const colorToken = CONTENT_COLORS[variant];
  const color = useThemeColors()[colorToken];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(getButtonClasses({ variant, disabled }), className)}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon icon={icon} color={colorToken} />}
      <Text className="shrink text-center font-semibold text-button" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}
