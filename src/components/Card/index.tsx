import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export function Card({ className = '', children }: PropsWithChildren<{ className?: string }>) {
  return <View className={`overflow-hidden rounded-2xl bg-card ${className}`}>{children}</View>;
}

/** The hairline between two rows of a card. */
export function CardDivider() {
  return <View className="mx-4 h-px bg-border" />;
}
