import { View } from 'react-native';

import { ListCard, Row, Skeleton } from '@/components/ui';

/** A section label and `rowCount` event rows, while they load. */
export function EventSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <>
      <Skeleton className="mx-1 mb-2 mt-4 h-3 w-32" />
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index}>
            <Skeleton className="mt-1 h-3 w-9 self-start" />
            <View className="flex-1 gap-2 py-1">
              <Skeleton className="h-3.5" />
              <Skeleton className="h-3 w-1/2" />
              <Skeleton className="h-5 w-20" />
            </View>
          </Row>
        ))}
      </ListCard>
    </>
  );
}
