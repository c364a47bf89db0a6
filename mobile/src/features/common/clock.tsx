import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { MILLISECONDS_PER_MINUTE, toLocalDate, type LocalDate } from '@/core/calendar';
import { useOnForeground } from './useOnForeground';

const NowContext = createContext(new Date());
const TodayContext = createContext(toLocalDate(new Date()));

export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));

  useEffect(() => {
    const delay = MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE);
    const timer = setTimeout(() => setNow(new Date()), delay);
    return () => clearTimeout(timer);
  }, [now]);

  return (
    <NowContext value={now}>
      <TodayContext value={toLocalDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** Updates each minute and on foreground. An event handler reads `new Date()` instead. */
export function useNow(): Date {
  return use(NowContext);
}

export function useToday(): LocalDate {
  return use(TodayContext);
}
