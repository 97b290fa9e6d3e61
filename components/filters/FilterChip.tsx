import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';

interface FilterChipProps {
  label: string;
  isActive: boolean;
  onPress: () => void;
  /** A `checkbox` toggles its filter, and a `button` opens the filter sheet. */
  role?: 'button' | 'checkbox';
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function FilterChip({
  label,
  isActive,
  onPress,
  role = 'button',
  leadingIcon,
  trailingIcon,
}: FilterChipProps): ReactElement {
  const iconColor = isActive ? 'accent' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'checkbox' ? isActive : undefined}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={mergeClasses(
          'min-h-[34px] flex-row items-center gap-1.5 rounded-3xl border px-3 py-1',
          isActive ? 'border-accent bg-accent-tint' : 'border-border bg-card',
        )}
      >
        {leadingIcon && <Icon icon={leadingIcon} color={iconColor} size={14} />}
        <Text
          className={mergeClasses('shrink font-medium text-secondary', isActive && 'text-accent')}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={iconColor} size={14} />}
      </View>
    </Pressable>
  );
}
