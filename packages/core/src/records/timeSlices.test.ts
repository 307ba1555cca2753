import { visitInTimeSlices } from './timeSlices';

let events: string[];
let time: number;

function visitSlowItem(item: string) {
  events.push(item);
  time += 5;
}

beforeEach(() => {
  events = [];
  time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => time);
});

afterEach(() => jest.restoreAllMocks());

test('other tasks run between time slices', async () => {
  setTimeout(() => events.push('input'), 0);

  await visitInTimeSlices(['a', 'b', 'c'], visitSlowItem);

  expect(events).toEqual(['a', 'b', 'input', 'c']);
});

test('an abort skips the remaining time slices', async () => {
  const abortController = new AbortController();
  setTimeout(() => abortController.abort(), 0);

  await visitInTimeSlices(['a', 'b', 'c'], visitSlowItem, abortController.signal);

  expect(events).toEqual(['a', 'b']);
});
