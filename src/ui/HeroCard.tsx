import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroGradient } from './HeroGradient';
import { HeroMotif } from './HeroMotif';

interface Props {
  /** Text takes `tone="inverse"`, and a button `variant="inverse"`. */
  children: ReactNode;
  className?: string;
}

/** The gradient card for a screen's most important fact, with the theme's ornament. */
export function HeroCard({ children, className = '' }: Props) {
  return (
    <View className={`gap-1 overflow-hidden rounded-hero px-[18px] py-4 ${className}`}>
      <HeroGradient />
      <HeroMotif />
      {children}
    </View>
  );
}
