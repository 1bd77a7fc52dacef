import { act, render, screen } from '@testing-library/react-native';

import { RecyclingList } from './recycling-list';
import { Text } from './text';

const renderItem = ({ item }) => <Text>{item}</Text>;
const buildList = (data) => (
  <RecyclingList data={data} keyExtractor={(item) => item} renderItem={renderItem} />
);

function getLayoutHandler(element) {
  return element.props.onLayout ?? getLayoutHandler(element.parent);
}

test('a measurement that started before the list shrank does not throw', () => {
  jest.useFakeTimers();
  render(buildList(['first', 'second']));
  const staleHandler = getLayoutHandler(screen.getByText('second'));

  screen.rerender(buildList(['second']));

  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 130 } } };
  expect(() => act(() => staleHandler(event))).not.toThrow();
});
