export const UPCOMING_DAY_COUNT = 30;
const IMMINENT_DAY_COUNT = 7;

type DeadlineUrgency = 'overdue' | 'imminent' | 'upcoming' | 'distant';

export function getDeadlineUrgency(remainingDayCount: number): DeadlineUrgency {
  if (remainingDayCount < 0) return 'overdue';
  if (remainingDayCount <= IMMINENT_DAY_COUNT) return 'imminent';
  return remainingDayCount <= UPCOMING_DAY_COUNT ? 'upcoming' : 'distant';
}
