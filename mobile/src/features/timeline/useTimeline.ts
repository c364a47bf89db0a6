import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  hasHiddenTimelineEntries,
  readTimelinePage,
  TIMELINE_TYPES,
  type TimelineCursor,
  type TimelineEntry,
  type TimelineType,
} from '@/db/timeline';
import { useLogbookPages, useLogbookQuery } from '@/features/common/logbookQueries';
import { useHasPro, useHistoryStartDate } from '@/features/common/useProAccess';

export interface TimelineSelection {
  type: TimelineType | 'all';
  compoundId: string | null;
}

/** The entry types that this user can see. */
export function useTimelineTypes(): TimelineType[] {
  const hasPro = useHasPro();
  return TIMELINE_TYPES.filter((type) => type !== 'photo' || hasPro);
}

export function useTimeline({ type, compoundId }: TimelineSelection): {
  pages: UseInfiniteQueryResult<TimelineEntry[]>;
  hasHiddenEntries: boolean;
} {
  const types = useTimelineTypes().filter((candidate) => type === 'all' || candidate === type);
  const filter = { types, compoundId, startDate: useHistoryStartDate() };
  const pages = useLogbookPages(['timeline', filter], (database, cursor: TimelineCursor | null) =>
    readTimelinePage(database, filter, cursor),
  );
  const hiddenEntries = useLogbookQuery(['timelineHasHiddenEntries', filter], (database) =>
    hasHiddenTimelineEntries(database, filter),
  );
  return { pages, hasHiddenEntries: hiddenEntries.data ?? false };
}
