import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_BOTTOM_PADDING } from '@/design/screenLayout';
import { spacing } from '@/design/tokens';

interface PagedListProps<Item> extends FlashListProps<Item> {
  /** The result of `useLogbookPages`. */
  pages: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching' | 'fetchNextPage'>;
}

/** A virtualized list with the screen's margins. Its footer shows after the last page only. */
export function PagedList<Item>({
  pages,
  ListFooterComponent,
  ...list
}: PagedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: CONTENT_BOTTOM_PADDING + insets.bottom,
      }}
      // New entries arrive at the top and should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      onEndReached={() => pages.hasNextPage && !pages.isFetching && pages.fetchNextPage()}
      ListHeaderComponentStyle={{ gap: spacing.md, paddingBottom: spacing.md }}
      ListFooterComponentStyle={{ gap: spacing.md, paddingTop: spacing.md }}
      ListFooterComponent={pages.hasNextPage ? null : ListFooterComponent}
      {...list}
    />
  );
}
