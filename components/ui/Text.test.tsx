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

test('a value has tabular figures', () => {
  render(<Text>411 ms</Text>);

  expect(screen.getByText('411 ms')).toHaveStyle({ fontVariant: ['tabular-nums'] });
});

test('a hyphenated word keeps its narrow hyphen', () => {
  render(<Text>QTc-Formel</Text>);

  expect(screen.getByText('QTc-Formel')).not.toHaveStyle({ fontVariant: ['tabular-nums'] });
});
