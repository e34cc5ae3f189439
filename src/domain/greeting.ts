import {MORNING_START_HOUR} from './time';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function getDayPeriod(hour: number): string {
  if (hour < MORNING_START_HOUR || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns a text such as "Friday evening".  */
export function formatGreeting(now: Date): string {
  const hour = now.getHours();
  const weekdayIndex = hour < MORNING_START_HOUR ? (now.getDay() + 6) % 7 : now.getDay();
  return `${WEEKDAYS[weekdayIndex]} ${getDayPeriod(hour)}`;
}
