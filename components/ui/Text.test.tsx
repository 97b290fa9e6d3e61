import { render, screen } from '@testing-library/react-native';

import { DirectionContext, LeftToRight } from './Direction';
import { Text } from './Text';

test('text that starts with a Latin term takes the direction of a right-to-left layout', () => {
  render(
    <DirectionContext value="rtl">
      <Text>QTc מעל הטווח</Text>
    </DirectionContext>,
  );

  expect(screen.getByText(/QTc/)).toHaveStyle({ writingDirection: 'rtl' });
});

test('an axis label does not take the direction of a right-to-left layout', () => {
  render(
    <DirectionContext value="rtl">
      <LeftToRight>
        <Text>30 s</Text>
      </LeftToRight>
    </DirectionContext>,
  );

  expect(screen.getByText('30 s')).not.toHaveStyle({ writingDirection: 'rtl' });
});
