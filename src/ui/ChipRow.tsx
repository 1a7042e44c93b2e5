import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Keeps one line that scrolls through the page gutters. By default the chips wrap. */
  isScrollable?: boolean;
  className?: string;
}

/** Lays out chips. Their touch targets provide the gap between lines. */
export function ChipRow({ children, isScrollable = false, className = '' }: Props) {
  if (!isScrollable) {
    return (
      <View className={`flex-row flex-wrap items-center gap-x-2 ${className}`}>{children}</View>
    );
  }
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="items-center gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
