import { slowDownSteps } from '../../../test/slowDownSteps';
import { TestPhone } from '../../../test/TestPhone';
import { dateChanged, selectToday } from '../redux/device/deviceSlice';
import { createDeferredSelection, type DeferredSelection } from './createDeferredSelection';
import { createSteppedSelector } from './SteppedSelector';

interface DateSelection extends DeferredSelection<string> {
  changeDate: (date: string) => void;
}

/** Selects today's date, after three steps for each new date. */
function createDateSelection(): DateSelection {
  const { store } = new TestPhone();
  const stepCountsByDate = new Map<string, number>();
  const selector = createSteppedSelector(
    [
      state => {
        const stepCount = (stepCountsByDate.get(selectToday(state)) ?? 0) + 1;
        stepCountsByDate.set(selectToday(state), stepCount);
        return stepCount <= 3;
      },
    ],
    selectToday,
  );
  return { ...createDeferredSelection(store, selector), changeDate: date => void store.dispatch(dateChanged(date)) };
}

afterEach(() => {
  jest.runAllTimers();
  jest.restoreAllMocks();
});

test('work that fits into the budget gives its result at once', () => {
  expect(createDateSelection().getResult()).toBe('2027-01-10');
});

test('work that exceeds the budget gives no result at first', () => {
  slowDownSteps();

  expect(createDateSelection().getResult()).toBeUndefined();
});

test('the subscriber is notified when the remaining steps have run', () => {
  slowDownSteps();
  const { subscribe, getResult } = createDateSelection();
  const results: unknown[] = [];
  subscribe(() => results.push(getResult()));

  jest.runAllTimers();

  expect(results).toEqual(['2027-01-10']);
});

test('the previous result stays while a change is pending', () => {
  const { subscribe, getResult, changeDate } = createDateSelection();
  subscribe(jest.fn());
  slowDownSteps();

  changeDate('2027-01-11');

  expect(getResult()).toBe('2027-01-10');
});

test('a change during the steps is part of the result', () => {
  slowDownSteps();
  const { subscribe, getResult, changeDate } = createDateSelection();
  subscribe(jest.fn());

  changeDate('2027-01-11');
  jest.runAllTimers();

  expect(getResult()).toBe('2027-01-11');
});

test('a change before the subscription is part of the result', () => {
  const { subscribe, getResult, changeDate } = createDateSelection();
  changeDate('2027-01-11');

  subscribe(jest.fn());

  expect(getResult()).toBe('2027-01-11');
});

test('unsubscribing cancels the remaining steps', () => {
  slowDownSteps();
  const { subscribe, getResult } = createDateSelection();
  const unsubscribe = subscribe(jest.fn());

  unsubscribe();
  jest.runAllTimers();

  expect(getResult()).toBeUndefined();
});
