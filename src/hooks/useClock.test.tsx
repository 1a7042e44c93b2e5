import { act, renderHook } from '@testing-library/react-native';

import { useClock, useToday } from './useClock';

beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-12T23:58:30Z') }));

it('advances at the start of each minute', () => {
  const { result } = renderHook(useClock);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current.nowLocal).toBe('2027-01-12T23:59');
});

it('renders a reader of the date again only at midnight', () => {
  const renderedDates: string[] = [];
  renderHook(() => renderedDates.push(useToday()));

  act(() => jest.advanceTimersByTime(30_000));
  act(() => jest.advanceTimersByTime(60_000));

  expect(renderedDates).toEqual(['2027-01-12', '2027-01-13']);
});
