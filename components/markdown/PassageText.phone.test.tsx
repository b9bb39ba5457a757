import { render, screen } from '@testing-library/react-native';

import { fontFamilies } from '@/constants/theme';

import { parseMarkdown } from './parseMarkdown';
import { PassageText } from './PassageText';

// Babel rewrites marked's Unicode regular expressions for phones, and emphasis depends on them.
test('emphasis beside punctuation is drawn in the bold face', () => {
  const [passage] = parseMarkdown('- (1) “**Bull**” only');

  render(<PassageText passage={passage} />);

  expect(screen.getByText('Bull')).toHaveStyle({ fontFamily: fontFamilies.bold });
});
