import { formatResult } from '../formatResult';

it.each([
  { metric: 'time', recordValue: 142.16, value: 142.24, expectedGap: '+0.0 s' },
  { metric: 'time', recordValue: 142.24, value: 142.26, expectedGap: '+0.1 s' },
  { metric: 'speed', recordValue: 10.012, value: 9.99, expectedGap: '−0.0' },
] as const)(
  'takes the gap between $value and $recordValue from the rounded figures',
  ({ value, expectedGap, ...ranking }) => {
    expect(formatResult({ rank: 2, value }, ranking, 'metric').gap).toBe(expectedGap);
  },
);
