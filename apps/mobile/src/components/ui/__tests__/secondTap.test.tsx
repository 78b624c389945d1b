import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Providers, tap } from '@/__tests__/support/render';
import { Button, IconButton, PagedList, Text } from '@/components/ui';
import { SETTLE_MS } from '@/hooks/ui/use-moved-rows';

function Steps() {
  const [step, setStep] = useState(1);
  return <Button key={step} label={`Step ${step}`} onPress={() => setStep(step + 1)} />;
}

test.each([100, 200, 300])('a tap %i ms after another skips what came under it', async (at) => {
  render(<Steps />);
  await tap('Step 1');
  await tap('Step 2', { at, x: 212, y: 690 });
  expect(screen.getByText('Step 2')).toBeTruthy();
});

test.each([
  ['later', { at: 450 }],
  ['elsewhere', { at: 100, x: 244 }],
])('a tap %s counts', async (_, second) => {
  render(<Steps />);
  await tap('Step 1');
  await tap('Step 2', second);
  expect(screen.getByText('Step 3')).toBeTruthy();
});

test('a stepper counts every tap, except one left over from another control', async () => {
  const more = jest.fn();
  render(
    <>
      <Steps />
      <IconButton repeatable icon="add" label="More" onPress={more} />
    </>,
  );
  for (const at of [0, 100, 200]) await tap('More', { at });
  await tap('Step 1', { at: 1000 });
  await tap('More', { at: 1200 });
  expect(more).toHaveBeenCalledTimes(3);
});

describe('a list', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const list = (ids) => (
    <PagedList
      query={{ data: [...ids].map((id) => ({ id })), refetch: jest.fn() }}
      empty={{ icon: 'add', title: 'Empty' }}
      renderItem={({ id }) => <Text>{id}</Text>}
    />
  );
  const covered = () => screen.queryAllByTestId('moved-row').length;

  test.each([
    ['arrives on top', 'xabc', 4],
    ['leaves', 'ac', 1],
    ['replaces another', 'abx', 1],
    ['is added at the end', 'abcx', 0],
  ])('covers for a moment the rows that move when one %s', (_, after, count) => {
    render(list('abc'), { wrapper: Providers });
    screen.rerender(list(after));
    expect(covered()).toBe(count);
    act(() => jest.advanceTimersByTime(SETTLE_MS));
    expect(covered()).toBe(0);
  });

  test('covers a row that changes height, and those below it', () => {
    render(list('abc'), { wrapper: Providers });
    const measure = (height) =>
      fireEvent(screen.getByText('b'), 'layout', { nativeEvent: { layout: { height } } });
    measure(100);
    expect(covered()).toBe(0);
    measure(160);
    expect(covered()).toBe(2);
  });
});
