import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { Banner } from './Banner';
import { Column } from './Layout';
import { Text } from './Text';

test('a live region on text reaches the native view', () => {
  render(<Text aria-live="polite">3 results</Text>);
  expect(screen.root).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('a live region on a layout is not flattened', () => {
  render(<Column aria-live="polite" />);
  expect(screen.root).toHaveProp('collapsable', false);
});

test('an error is announced', () => {
  render(<Banner kind="error" message="Wrong password." />);
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  expect(jest.mocked(announce).mock.lastCall![0]).toBe('Wrong password.');
});

test('text that shrinks to fit has no fixed line height', () => {
  render(<Text adjustsFontSizeToFit>Valid</Text>);
  expect(StyleSheet.flatten(screen.root.props.style).lineHeight).toBeUndefined();
});
