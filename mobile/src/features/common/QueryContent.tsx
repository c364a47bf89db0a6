import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/design/EmptyState';
import { useI18n } from '@/i18n/useI18n';
import { StackScreen } from './StackScreen';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };

interface QueryContentProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data, or the failed state. A local read ends within a frame, so it has no spinner. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useI18n();
  if (query.isError) {
    return (
      <EmptyState
        illustration="error"
        title={t('common.errors.loadTitle')}
        hint={t('common.errors.loadHint')}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return query.data === undefined ? null : children(query.data);
}

interface QueryScreenProps<Data> {
  /** The title while there is no data. */
  title: string;
  query: Query<Data | null>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** For a pushed screen that is built from one row: adds the failed and not-found screens. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (!query.isError && query.data !== undefined && query.data !== null) {
    return children(query.data);
  }
  return (
    <StackScreen title={title}>
      <QueryContent query={query}>{() => <NotFoundState />}</QueryContent>
    </StackScreen>
  );
}

export function NotFoundState(): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      illustration="error"
      title={t('common.errors.notFoundTitle')}
      hint={t('common.errors.notFoundHint')}
      action={{ label: t('common.errors.notFoundAction'), onPress: () => router.dismissTo('/') }}
    />
  );
}
