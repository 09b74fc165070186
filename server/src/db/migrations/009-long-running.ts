export const longRunning = /* sql */ `
  drop index requests_turned_away;
  create index requests_turned_away on requests (priority, turned_away_at)
    where state = 'queued' and turned_away_at is not null;
`;
