import type {UserData, VibeSession} from './records';

const MAX_SESSION_COUNT = 30;

export function addVibeSession(data: UserData, session: VibeSession): UserData {
  return {...data, vibeSessions: [...data.vibeSessions, session].slice(-MAX_SESSION_COUNT)};
}
