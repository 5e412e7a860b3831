import { describeDecisiveCorner } from '../describeResult';

describe('describeDecisiveCorner', () => {
  it.each([
    [-3.4, [0.9, -2.1, 0.4], 'Most of it in corner 2'],
    [-6, [0.9, -2.1, 0.4], '2.1 s gained in corner 2'],
    [6, [0.9, -2.1, 0.4], '0.9 s lost in corner 1'],
    [-1, [0.9, -2.1, 0.4], '2.1 s gained in corner 2'],
    [-1, [-0.7, -0.8, 0.5], '0.8 s gained in corner 2'],
    [-3.4, [0.9, 0.4], null],
    [0, [0.9, -0.9], null],
    [-3.4, [], null],
  ])('describes %d s with corners %j as %p', (timeDifferenceS, cornerDifferencesS, expected) => {
    const corners = cornerDifferencesS.map((differenceS, index) => ({
      number: index + 1,
      timeDifferenceS: differenceS,
    }));

    expect(describeDecisiveCorner(timeDifferenceS, corners)).toBe(expected);
  });
});
