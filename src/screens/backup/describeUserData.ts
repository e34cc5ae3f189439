import {formatCount} from '../../domain/format';
import type {UserData} from '../../domain/records';

export function describeUserData({swipes, watched, ratings}: UserData): string {
  return `${formatCount(swipes.length, 'swipe')}, ${formatCount(watched.length, 'watched title')} and ${formatCount(ratings.length, 'rating')}`;
}
