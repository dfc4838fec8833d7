import { Field } from '@/components/controls/Field';
import { fireEvent, render, screen } from '@testing-library/react-native';

test('typed text is displayed before the value prop updates', () => {
  render(<Field label="이름" value="" />);
  fireEvent.changeText(screen.getByLabelText('이름'), '김');
  expect(screen.getByLabelText('이름')).toHaveProp('value', '김');
});

test('a new value prop replaces the displayed text', () => {
  render(<Field label="이름" value="김" />);
  screen.rerender(<Field label="이름" value="" />);
  expect(screen.getByLabelText('이름')).toHaveProp('value', '');
});
