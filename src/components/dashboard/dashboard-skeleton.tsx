import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';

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

export function DashboardSkeleton(): ReactNode {
  return (
    <>
      <TileRowSkeleton />
      <TileRowSkeleton />
      <ListSkeleton />
    </>
  );
}
