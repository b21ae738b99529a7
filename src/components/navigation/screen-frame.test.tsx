import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ScreenFrame } from './screen-frame';
import { ScrollBody } from './scroll-body';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function renderScreen() {
  return render(
    <SafeAreaInsetsContext value={INSETS}>
      <ScreenFrame header={<Text>New entry</Text>} footer={<Text>Submit</Text>}>
        <ScrollBody>
          <Text>Notes</Text>
        </ScrollBody>
      </ScreenFrame>
    </SafeAreaInsetsContext>,
  );
}

function getAncestorProps(text: string) {
  const ancestorProps = [];
  for (let view = screen.getByText(text).parent; view; view = view.parent) {
    ancestorProps.push({ ...view.props, ...StyleSheet.flatten(view.props.style) });
  }
  return ancestorProps;
}

it.each([
  ['New entry', { paddingTop: INSETS.top }],
  ['Submit', { paddingBottom: INSETS.bottom }],
])('keeps “%s” inside the safe area', async (text, expectedStyle) => {
  await renderScreen();

  expect(getAncestorProps(text)).toContainEqual(expect.objectContaining(expectedStyle));
});

it('leaves no safe-area gap between the footer and the open keyboard', async () => {
  await renderScreen();

  const stickyViewProps = getAncestorProps('Submit').find(({ offset }) => offset);
  expect(stickyViewProps.offset).toEqual({ opened: INSETS.bottom });
});

it('keeps the focused input above the footer while the keyboard is open', async () => {
  await renderScreen();
  const [footer] = screen.container.queryAll(({ children }) =>
    children.includes(screen.getByText('Submit')),
  );

  await fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 120 } } });

  const scrollViewProps = getAncestorProps('Notes').find(({ bottomOffset }) => bottomOffset);
  expect(scrollViewProps.bottomOffset).toBeGreaterThan(120);
});
