import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Card } from './card';

/** A one-point horizontal rule. */
export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={mergeClassNames('h-px bg-border', className)} />;
}

interface ListGroupProps {
  children: ReactNode;
  className?: string;
}

/** A card that puts a divider between its direct children. */
export function ListGroup({ children, className }: ListGroupProps): ReactNode {
  return (
    <Card className={mergeClassNames('p-0', className)}>
      <View className="overflow-hidden rounded-[17px]">
        {Children.toArray(children).map((child, index) => (
          <View key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider className="mx-3.5" />}
            {child}
          </View>
        ))}
      </View>
    </Card>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a ListGroup, for virtualised lists. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactNode {
  'use memo';
  return (
    <View>
      {/* The card extends past the row and is clipped, so that adjacent shadows join. */}
      <View
        className={mergeClassNames(
          'pointer-events-none absolute -left-4 -right-4 overflow-hidden',
          isFirst ? '-top-3' : 'top-0',
          isLast ? '-bottom-6' : 'bottom-0',
        )}
      >
        <Card
          className={mergeClassNames(
            'absolute left-4 right-4',
            isFirst ? 'top-3' : '-top-12',
            isLast ? 'bottom-6' : '-bottom-12',
          )}
        />
      </View>
      <View
        className={mergeClassNames(
          'mx-px overflow-hidden',
          isFirst && 'mt-px rounded-t-[17px]',
          isLast && 'mb-px rounded-b-[17px]',
        )}
      >
        {!isFirst && <Divider className="mx-3.5" />}
        {children}
      </View>
    </View>
  );
}
