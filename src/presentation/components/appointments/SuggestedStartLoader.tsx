import { type ReactNode, useState } from 'react';
import { suggestStart } from '../../../domain/daySchedule';
import type { LocalDate } from '../../../domain/WallClock';
import { useWallClock } from '../../providers/profile';
import { useDayScheduleQuery } from '../../queries/schedule';
import { useIsOffline } from '../../store/connectivityStore';
import { Header } from '../common/Header';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';

interface Props {
  /** The title while the day loads. */
  title: string;
  date: LocalDate;
  durationMin: number;
  /** Renders the whole `Screen`. */
  children(startAt: string): ReactNode;
}

/** Defers a form until a free start on `date` is known. A day that fails to load counts as empty. */
export function SuggestedStartLoader({
  title,
  date,
  durationMin,
  children,
}: Props) {
  const clock = useWallClock();
  const isOffline = useIsOffline();
  const { day, error } = useDayScheduleQuery(date);
  // Held in state, so that a later refetch cannot unmount the form.
  const [startAt, setStartAt] = useState<string>();

  if (startAt) {
    return children(startAt);
  }
  if (day || error || isOffline) {
    const emptyDay = { date, entries: [], bufferMin: 0 };
    setStartAt(suggestStart(clock, day ?? emptyDay, durationMin));
  }
  return (
    <Screen header={<Header title={title} />}>
      <LoadingState shape="fields" />
    </Screen>
  );
}
