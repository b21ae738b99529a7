import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/class-names';

import { Card } from './card';
import { ListGroup } from './list-group';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

/** A placeholder block, sized by `className`. It pulses unless the user prefers reduced motion. */
export function Skeleton({ className }: { className?: string }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className={mergeClassNames('h-3.5 overflow-hidden rounded-lg', className)}>
      <Animated.View style={{ flex: 1, ...(isMotionReduced ? {} : PULSE_ANIMATION) }}>
        <View className="flex-1 bg-border" />
      </Animated.View>
    </View>
  );
}

function LoadingRegion({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy className="gap-3">
      {children}
    </View>
  );
}

function RowSkeleton({ className }: { className?: string }): ReactNode {
  return (
    <View className={mergeClassNames('flex-row items-center gap-2.5', className)}>
      <Skeleton className="h-[38px] w-[38px] rounded-xl" />
      <View className="flex-1 gap-2">
        <Skeleton className="w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </View>
  );
}

/** The loading shape of a ListGroup. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <LoadingRegion>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowSkeleton key={index} className="px-3.5 py-[11px]" />
        ))}
      </ListGroup>
    </LoadingRegion>
  );
}

/** The loading shape of a column of cards. */
export function CardSkeleton({ cardCount = 1 }: { cardCount?: number }): ReactNode {
  return (
    <LoadingRegion>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <RowSkeleton />
          <Skeleton />
          <Skeleton className="w-4/5" />
        </Card>
      ))}
    </LoadingRegion>
  );
}

function TileRowSkeleton(): ReactNode {
  const tile = (
    <Card className="flex-1 gap-2 p-3">
      <Skeleton className="h-7 w-3/4" />
      <Skeleton className="h-7 w-10" />
    </Card>
  );
  return (
    <View className="flex-row gap-3">
      {tile}
      {tile}
    </View>
  );
}

/** The loading shape of a summary card above a list. */
export function SummarySkeleton(): ReactNode {
  return (
    <>
      <Card className="flex-row items-center gap-3.5">
        <Skeleton className="h-[76px] w-[76px] rounded-full" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="w-4/5" />
          <Skeleton className="h-3 w-3/5" />
        </View>
      </Card>
      <ListSkeleton />
    </>
  );
}

/** The loading shape of a title above a group of DetailRows. */
export function DetailSkeleton(): ReactNode {
  return (
    <LoadingRegion>
      <Skeleton className="h-7 w-3/4" />
      <Skeleton className="w-2/5" />
      <ListGroup>
        {Array.from({ length: 5 }, (_, index) => (
          <View key={index} className="flex-row justify-between p-[15px]">
            <Skeleton className="w-1/4" />
            <Skeleton className="w-2/5" />
          </View>
        ))}
      </ListGroup>
    </LoadingRegion>
  );
}

/** The loading shape of labelled fields. */
export function FormSkeleton(): ReactNode {
  return (
    <LoadingRegion>
      {Array.from({ length: 5 }, (_, index) => (
        <View key={index} className="gap-2.5">
          <Skeleton className="w-1/3" />
          <Skeleton className="h-12 rounded-field" />
        </View>
      ))}
    </LoadingRegion>
  );
}

/** The loading shape of two StatTiles above a chart. */
export function ChartSkeleton(): ReactNode {
  return (
    <LoadingRegion>
      <TileRowSkeleton />
      <Card>
        <Skeleton className="w-1/3" />
        <Skeleton className="h-48 rounded-field" />
      </Card>
    </LoadingRegion>
  );
}

/** The loading shape of four StatTiles above a list. `children` follow the list's heading. */
export function DashboardSkeleton({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <TileRowSkeleton />
      <TileRowSkeleton />
      <Skeleton className="my-0.5 h-5 w-1/3" />
      {children}
      <ListSkeleton />
    </>
  );
}

/** The loading shape of a GradientCard above two StatTiles. */
export function HomeSkeleton(): ReactNode {
  return (
    <LoadingRegion>
      <Skeleton className="h-[138px] rounded-[20px]" />
      <TileRowSkeleton />
    </LoadingRegion>
  );
}

/** The loading shape of rows of chips. */
export function ChipRowSkeleton({ rowCount = 1 }: { rowCount?: number }): ReactNode {
  const chip = <Skeleton className="h-9 max-w-36 flex-1 rounded-xl" />;
  return (
    <LoadingRegion>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row gap-2">
          {chip}
          {chip}
          {chip}
        </View>
      ))}
    </LoadingRegion>
  );
}
