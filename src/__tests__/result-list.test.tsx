import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ResultList } from '@/components/ui/result-list';

const listOf = (data) => (
  <ResultList subject="same" data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a row may report its size after the list has shrunk', () => {
  render(listOf(['first', 'second', 'third']));
  let row = screen.getByText('third');
  while (!row.props.onLayout) row = row.parent;
  const { onLayout } = row.props;

  screen.rerender(listOf(['first']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
