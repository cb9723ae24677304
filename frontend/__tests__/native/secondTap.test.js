const { isSecondTap } = jest.requireActual('../../utils/secondTap');

test('Given presses, then only one that is both soon after the last and near it is a second tap', () => {
  const presses = [
    { timestamp: 1000, pageX: 100, pageY: 100 },
    { timestamp: 1150, pageX: 108, pageY: 95 },
    { timestamp: 1300, pageX: 300, pageY: 95 },
    { timestamp: 2000, pageX: 300, pageY: 95 },
  ];
  expect(presses.map(isSecondTap)).toEqual([false, true, false, false]);
});
