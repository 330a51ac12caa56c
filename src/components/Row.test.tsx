import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Row } from './Row';

const DETAIL = 'Mateo · 5 ml with food';

test.each([
  { fontScale: 1, onPress: jest.fn(), expectedLineCount: 3 },
  { fontScale: 2, onPress: jest.fn(), expectedLineCount: undefined },
  { fontScale: 1, onPress: undefined, expectedLineCount: undefined },
])('only a pressable row at a usual text size cuts its text short (%#)', (testCase) => {
  const { fontScale, onPress, expectedLineCount } = testCase;
  Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale } });

  render(<Row title="Amoxicillin" detail={DETAIL} onPress={onPress} />);

  expect(screen.getByText(DETAIL).props.numberOfLines).toBe(expectedLineCount);
});
