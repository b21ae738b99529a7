import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { useThemeColors, useThemeShadows } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';

const GRADIENT_RADIUS = 20;

type SurfaceProps = Omit<ViewProps, 'style'>;

interface CardProps extends SurfaceProps {
  onPress?: () => void;
  /** Marks the card whose detail is open beside the list. */
  selected?: boolean;
}

/** A raised surface. With `onPress` the whole card is one button. */
export function Card({ onPress, selected, className, ...props }: CardProps): ReactNode {
  const style = { boxShadow: useThemeShadows().card };
  const cardClassName = mergeClassNames(
    'gap-3 rounded-card border border-border bg-card p-3.5',
    selected && 'border-primary',
    onPress && 'active:opacity-70',
    className,
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={cardClassName} style={style} {...props} />
  ) : (
    <View className={cardClassName} style={style} {...props} />
  );
}

/** The navy-to-blue surface. Use `tone="white"` and `variant="onGradient"` inside it. */
export function GradientCard({ className, children, ...props }: SurfaceProps): ReactNode {
  const colors = useThemeColors();
  const shadows = useThemeShadows();
  return (
    <View
      className={mergeClassNames('gap-3 bg-navy p-4', className)}
      style={{ borderRadius: GRADIENT_RADIUS, boxShadow: shadows.glow }}
      {...props}
    >
      <LinearGradient
        colors={[colors.navy, colors.cobalt]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, { borderRadius: GRADIENT_RADIUS }]}
      />
      {children}
    </View>
  );
}

/** A recessed surface, for fields and quoted text. */
export function InsetCard({ className, ...props }: SurfaceProps): ReactNode {
  const shadows = useThemeShadows();
  return (
    <View
      className={mergeClassNames(
        'rounded-field border border-border bg-input px-3.5 py-3',
        className,
      )}
      style={{ boxShadow: shadows.inset }}
      {...props}
    />
  );
}
