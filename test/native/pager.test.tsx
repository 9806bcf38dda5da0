import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { Pager } from '@/lib/device/Pager';

test('reports a swipe, and turns to the page that it is given', () => {
  const onPageChange = jest.fn();
  const pager = (page) => (
    <Pager page={page} onPageChange={onPageChange}>
      {['One', 'Two', 'Three'].map((text) => (
        <Text key={text}>{text}</Text>
      ))}
    </Pager>
  );
  render(pager(0));
  fireEvent(screen.getByText('One'), 'pageSelected', { nativeEvent: { position: 1 } });
  expect(onPageChange).toHaveBeenCalledWith(1);

  const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage');
  screen.rerender(pager(2));
  expect(setPage).toHaveBeenCalledWith(2);
});
